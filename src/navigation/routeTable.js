// A route is { name, path, component, views }, plus { icon, labelKey } if it can be a tab.
// For a view that has it but not as a tab, it is a stack screen with a back button.
import attendanceRoutes from './routes/attendance';
import homeRoutes from './routes/home';
import peopleRoutes from './routes/people';

export const ROUTES = [...homeRoutes, ...peopleRoutes, ...attendanceRoutes];

const TAB_NAMES_BY_VIEW = {
    student: ['Today', 'Remembrance', 'Memorisation', 'Progress', 'Profile'],
    teacher: ['Classes', 'Tasks', 'MemorisationReview', 'Reports', 'Profile'],
    admin: ['Dashboard', 'Classes', 'People', 'Announcements', 'Profile'],
};

export function getRoutes(view) {
    const routes = ROUTES.filter((route) => route.views.includes(view));
    const tabRoutes = TAB_NAMES_BY_VIEW[view].flatMap((name) =>
        routes.filter((route) => route.name === name),
    );
    return { tabRoutes, stackRoutes: routes.filter((route) => !tabRoutes.includes(route)) };
}

export function buildLinking({ tabRoutes, stackRoutes }) {
    const mapPaths = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));
    return {
        prefixes: ['rehal://'],
        config: {
            initialRouteName: 'Tabs',
            screens: { Tabs: { screens: mapPaths(tabRoutes) }, ...mapPaths(stackRoutes) },
        },
    };
}
