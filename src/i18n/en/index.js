import attendance from './attendance.json';
import auth from './auth.json';
import common from './common.json';
import dashboard from './dashboard.json';
import errors from './errors.json';
import people from './people.json';
import profile from './profile.json';
import progress from './progress.json';
import today from './today.json';
import validation from './validation.json';

export default { attendance, auth, common, dashboard, errors, people, profile, progress, today, validation };
