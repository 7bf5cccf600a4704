export default [
    { route: 'RosterImport', userId: 'admin', path: 'import-pupils', expectedText: 'Enrol everyone at once' },
];
