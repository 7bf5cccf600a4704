export { countExportRecords, readExportPage } from './exportCalls.js';
export { setAttentionThreshold } from './setAttentionThreshold.js';
