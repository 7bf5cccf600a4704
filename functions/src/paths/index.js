export { enrolInPath, stopEnrolment, takeOverPath } from './pathCalls.js';
export { onPathWritten } from './triggers.js';
