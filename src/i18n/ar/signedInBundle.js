import announcements from './announcements.json';
import attendance from './attendance.json';
import dashboard from './dashboard.json';
import imports from './imports.json';
import memorisation from './memorisation.json';
import notifications from './notifications.json';
import paths from './paths.json';
import people from './people.json';
import profile from './profile.json';
import progress from './progress.json';
import remembrance from './remembrance.json';
import reports from './reports.json';
import roster from './roster.json';
import tasks from './tasks.json';
import timetable from './timetable.json';
import today from './today.json';

export const strings = {
    announcements,
    attendance,
    dashboard,
    imports,
    memorisation,
    notifications,
    paths,
    people,
    profile,
    progress,
    remembrance,
    reports,
    roster,
    tasks,
    timetable,
    today,
};
