export { rebuildTotals } from './rebuildTotals.js';
