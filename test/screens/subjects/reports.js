export default [{ route: 'Dashboard', userId: 'admin', path: 'dashboard', expectedText: 'Registers today' }];
