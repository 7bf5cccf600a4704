export default {
    setAttentionThreshold: { allowed: ['admin'], buildInput: () => ({ attentionPercent: 85 }) },
};
