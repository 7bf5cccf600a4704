import { CLASS_ID, STUDENT_ID } from '../support/records';

const defineAdminRow = (route, path, expectedText) => ({ route, userId: 'admin', path, expectedText });

export default [
    { route: 'NoMembership', userId: 'newcomer', expectedText: 'Welcome to Rehal' },
    { route: 'Join', userId: 'student', path: 'join', expectedText: 'Invite code' },
    defineAdminRow('People', 'people', 'Bilal Osman'),
    defineAdminRow('StudentDetails', `people/students/${STUDENT_ID}`, 'student@example.com'),
    defineAdminRow('StudentEditor', 'edit-student', 'Save and add another'),
    defineAdminRow('MemberDetails', 'people/members/teacher', 'Classes taught'),
    defineAdminRow('ClassEditor', `edit-class/${CLASS_ID}`, 'Minutes until late'),
    defineAdminRow('MoveStudents', `classes/${CLASS_ID}/move`, 'Create another class first'),
    defineAdminRow('Invites', 'invites', 'No open codes'),
    defineAdminRow('InviteEditor', 'new-invite', 'Number of uses'),
    defineAdminRow('CodeSlips', `code-slips/${CLASS_ID}`, 'Print 2 slips'),
    defineAdminRow('InstitutionSettings', 'institution-settings', 'Recount totals'),
];
