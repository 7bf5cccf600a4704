import { compareByName, toSearchKey } from '@rehal/functions/domain/text';
import { getDay } from '@rehal/functions/domain/time';
import i18n from '../../i18n/i18n';
import { formatDay, formatList } from '../format';
import { listClassNames, listPupils } from '../roster';

/** A map of names by id, such as a membership's `studentNames`, as { id, name } records. */
export function listNamedRecords(namesById) {
    return Object.entries(namesById)
        .map(([id, name]) => ({ id, name }))
        .sort(compareByName);
}

/** The first of the student's classes in which another pupil has the same name. */
export function findClassWithPupil(classes, { studentId, name, classIds }) {
    const isNamesake = (pupil) => pupil.id !== studentId && toSearchKey(pupil.name) === toSearchKey(name);
    return classes.find(
        (schoolClass) => classIds.includes(schoolClass.id) && listPupils(schoolClass).some(isNamesake),
    );
}

export function toOptions(records) {
    return records.map(({ id, name }) => ({ value: id, label: name }));
}

export function describeStudentClasses(student) {
    if (student.status !== 'active') return i18n.t('people.removed');
    return formatList(listClassNames(student)) || i18n.t('people.noClass');
}

/** The classes that staff teach, or the children that a family login holds, or else the e-mail address. */
export function describeMember({ role, classNames, studentNames, displayName, email }) {
    const names = listNamedRecords(role === 'student' ? studentNames : classNames).map(({ name }) => name);
    return formatList(names.filter((name) => name !== displayName)) || email;
}

export function describeExpiry({ expiresAt }, timezone) {
    return i18n.t('people.invites.expires', { day: formatDay(getDay(expiresAt, timezone), 'short') });
}

export function describeAccessNotice({ cause, institution }) {
    return {
        title: institution
            ? i18n.t('people.access.removedTitle', { institution })
            : i18n.t('people.access.changedTitle'),
        message: i18n.t(`people.access.causes.${cause}`),
    };
}
