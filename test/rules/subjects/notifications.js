export default [
    {
        collection: 'notices',
        id: 'notice-a',
        buildData: () => ({ audience: 's:student-a' }),
        filters: [['audience', 'in', ['s:student-a']]],
        allowed: { get: ['holder'], list: ['holder'] },
    },
];
