export { rebuildTotals } from './rebuildTotals.js';
export { closeProgressMonth, onProgressWritten } from './triggers.js';
