export default {
    importRoster: {
        allowed: ['admin'],
        buildInput: () => ({
            students: [{ id: 'import-aisha-0', name: 'Aisha Noor', classNames: ['Fiqh'] }],
        }),
    },
};
