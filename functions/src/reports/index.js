export { setAttentionThreshold } from './setAttentionThreshold.js';
