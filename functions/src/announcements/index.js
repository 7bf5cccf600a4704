export { onAnnouncementWritten } from './onAnnouncementWritten.js';
export { withdrawAnnouncement } from './withdrawAnnouncement.js';
