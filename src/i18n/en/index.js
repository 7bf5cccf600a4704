import announcements from './announcements.json';
import attendance from './attendance.json';
import auth from './auth.json';
import common from './common.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import imports from './imports.json';
import memorisation from './memorisation.json';
import notifications from './notifications.json';
import paths from './paths.json';
import people from './people.json';
import privacy from './privacy.json';
import profile from './profile.json';
import progress from './progress.json';
import remembrance from './remembrance.json';
import reports from './reports.json';
import roster from './roster.json';
import tasks from './tasks.json';
import timetable from './timetable.json';
import today from './today.json';
import validation from './validation.json';

export default {
    announcements,
    attendance,
    auth,
    common,
    dashboard,
    errors,
    imports,
    memorisation,
    notifications,
    paths,
    people,
    privacy,
    profile,
    progress,
    remembrance,
    reports,
    roster,
    tasks,
    timetable,
    today,
    validation,
};
