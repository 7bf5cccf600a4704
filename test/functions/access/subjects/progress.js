export default {
    rebuildTotals: { allowed: ['admin'], buildInput: ({ classId }) => ({ classId }) },
};
