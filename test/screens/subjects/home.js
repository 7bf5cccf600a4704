export default [
    { route: 'Today', userId: 'student', path: 'today', expectedText: 'Salaam, Maryam' },
    { route: 'Profile', userId: 'teacher', path: 'profile', expectedText: 'teacher@example.com' },
    { route: 'Privacy', userId: 'student', path: 'privacy', expectedText: 'What is kept' },
];
