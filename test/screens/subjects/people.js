import { CLASS_ID } from '../support/records';

export default [
    { route: 'NoMembership', userId: 'newcomer', expectedText: 'Welcome to Rehal' },
    { route: 'People', userId: 'admin', path: 'people', expectedText: 'Ustadh Kareem' },
    {
        route: 'ClassEditor',
        userId: 'admin',
        path: `edit-class/${CLASS_ID}`,
        expectedText: 'Minutes until late',
    },
    { route: 'InviteEditor', userId: 'admin', path: 'new-invite', expectedText: 'Number of uses' },
];
