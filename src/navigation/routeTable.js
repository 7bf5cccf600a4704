// A route is { name, path, getComponent, views }, plus { icon, labelKey } if it can be a tab.
// For a view that has it but not as a tab, it is a stack screen with a back button.
// `getComponent` requires the screen on its first visit, so that start-up evaluates only one screen's modules.
import announcements from './routes/announcements';
import attendance from './routes/attendance';
import home from './routes/home';
import memorisation from './routes/memorisation';
import notifications from './routes/notifications';
import paths from './routes/paths';
import people from './routes/people';
import progress from './routes/progress';
import remembrance from './routes/remembrance';
import reports from './routes/reports';
import roster from './routes/roster';
import tasks from './routes/tasks';
import timetable from './routes/timetable';

export const ROUTES = [
    announcements,
    attendance,
    home,
    memorisation,
    notifications,
    paths,
    people,
    progress,
    remembrance,
    reports,
    roster,
    tasks,
    timetable,
].flat();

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
