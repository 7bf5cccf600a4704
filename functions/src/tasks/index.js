export { deleteDailyCopy } from './deleteDailyCopy.js';
export { approveAssignment, returnAssignment, revokeApproval } from './reviewCalls.js';
export { takeOverTasks } from './takeOverTasks.js';
export { onClassRosterChanged, onTaskWritten } from './triggers.js';
export { updateRepeatingTasks } from './updateRepeatingTasks.js';
