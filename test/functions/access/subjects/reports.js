export default {
    countExportRecords: { allowed: ['admin'], buildInput: () => ({}) },
    readExportPage: { allowed: ['admin'], buildInput: () => ({ collection: 'students' }) },
    setAttentionThreshold: { allowed: ['admin'], buildInput: () => ({ attentionPercent: 85 }) },
};
