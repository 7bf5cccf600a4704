export { sendDueReminders } from './sendDueReminders.js';
