export default [
    { route: 'Remembrance', userId: 'student', path: 'remembrance', expectedText: 'Occasions' },
    {
        route: 'RemembranceCategory',
        userId: 'student',
        path: 'remembrance/travel',
        expectedText: 'Starting a journey',
    },
    {
        route: 'RemembranceCounter',
        userId: 'student',
        path: 'remembrance/count/after-prayer-tasbih',
        expectedText: 'of 33',
    },
];
