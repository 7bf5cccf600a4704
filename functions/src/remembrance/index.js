export { onRemembranceCountsWritten } from './triggers.js';
