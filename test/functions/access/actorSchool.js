import {
    buildClass,
    buildMembership,
    buildStudent,
    setStudentClasses,
} from '../../../functions/src/domain/people/records.js';
import { savePeople } from '../../../functions/src/people/savePeople.js';
import { MEMBERS, MEMBERSHIPS_BY_ACTOR } from '../../support/actors.js';
import { createSchool, getEmail } from '../../support/school.js';

/** Adds, or resets, the people that test/support/actors.js describes. Resolves to the classroom of class-a. */
export async function addActors(school) {
    const { institutionId, now } = school;
    const toMembership = (userId) =>
        buildMembership({
            institutionId,
            userId,
            email: getEmail(userId),
            displayName: userId,
            role: MEMBERSHIPS_BY_ACTOR[userId].role,
            now,
        });
    const toClass = (id, teacherIds) => ({ ...buildClass({ id, name: id, now }), teacherIds });
    const toStudent = (id, holderId, classId) =>
        setStudentClasses(buildStudent({ id, name: id, holderId, now }), [classId], now);

    await school.store.runTransaction(async (transaction) => {
        await savePeople(transaction, {
            memberships: MEMBERS.map(toMembership),
            classes: [toClass('class-a', ['teacher']), toClass('class-b', ['otherTeacher', 'teacherParent'])],
            students: [
                toStudent('student-a', 'holder', 'class-a'),
                toStudent('student-b', 'classmate', 'class-a'),
                toStudent('student-c', 'teacherParent', 'class-a'),
                toStudent('student-d', null, 'class-b'),
            ],
        });
        transaction.set('memberships', 'removed', {
            ...toMembership('removed'),
            ...MEMBERSHIPS_BY_ACTOR.removed,
        });
    });
    return { school, classId: 'class-a', teacherId: 'teacher' };
}

export async function createActorSchool() {
    return addActors(await createSchool({ adminId: 'admin' }));
}
