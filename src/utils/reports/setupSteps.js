import { DAY_MS } from '@rehal/functions/domain/time';

const NEW_INSTITUTION_MAX_AGE_MS = 28 * DAY_MS;

/**
 * The set-up checklist as { key, route, params, isDone }, or an empty list once a register has been taken.
 * `hasRegister` covers recent months only, so the institution's age keeps the list away after a long holiday.
 */
export function listSetupSteps({ institution, classes, hasRegister, now }) {
    const hasClass = classes.length > 0;
    const hasStudents = classes.some(({ studentIds }) => studentIds.length > 0);
    const hasTeacher = classes.some(({ teacherIds }) => teacherIds.length > 0);
    const isNew = now - institution.createdAt < NEW_INSTITUTION_MAX_AGE_MS;
    if (hasRegister || (hasStudents && !isNew)) return [];

    const params = classes.length === 1 ? { classId: classes[0].id } : undefined;
    return [
        { key: 'class', route: 'ClassEditor', isDone: hasClass },
        { key: 'students', route: 'RosterImport', params, isDone: hasStudents },
        {
            key: 'teachers',
            route: 'InviteEditor',
            params: { ...params, role: 'teacher' },
            isDone: hasTeacher,
        },
        { key: 'timetable', route: 'Timetable', isDone: Boolean(institution.timetableLastDay) },
        { key: 'register', route: 'Classes', isDone: false },
    ];
}
