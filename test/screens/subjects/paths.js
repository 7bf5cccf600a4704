import { STUDENT_ID } from '../support/records';
import { PATH, PATH_RECORDS } from '../support/taskRecords';

export default [
    { route: 'Path', userId: 'teacher', path: `paths/${PATH.id}`, expectedText: 'Maryam Khan' },
    {
        route: 'PathEnrolment',
        userId: 'teacher',
        path: `paths/${PATH.id}/${STUDENT_ID}`,
        expectedText: 'Remove from this path',
    },
    { route: 'PathEditor', userId: 'admin', path: 'edit-path', expectedText: 'Add a step' },
    { route: 'MyPath', userId: 'student', path: `my-paths/${PATH.id}`, expectedText: '1 of 3 steps done' },
].map((row) => ({ ...row, records: PATH_RECORDS }));
