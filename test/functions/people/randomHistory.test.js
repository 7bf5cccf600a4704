import { HttpsError } from 'firebase-functions/https';
import { deriveAccessLists } from '../../../functions/src/domain/people/accessLists.js';
import { updateRoster } from '../../../functions/src/domain/people/records.js';
import { defineQuery } from '../../../functions/src/domain/queryDefinition.js';
import { MINUTE_MS } from '../../../functions/src/domain/time.js';
import { callAsAdmin, createInviteCode, joinWithCode, linkStudent } from '../../support/people.js';
import { createRandom, generateStudent } from '../../support/random.js';
import { createSchool } from '../../support/school.js';
import { START_TIME } from './support.js';

const STEP_COUNT = 70;

async function loadPeople(school) {
    const [students, classes, memberships] = await Promise.all(
        ['students', 'classes', 'memberships'].map((collection) =>
            school.store.query(defineQuery({ collection })),
        ),
    );
    // Ids are random, so a seed repeats its history only in order of creation.
    const getCreationTime = (record) => record.createdAt ?? record.joinedAt;
    const sortRecords = (records) =>
        records.sort((first, second) => getCreationTime(first) - getCreationTime(second));
    return {
        students: sortRecords(students),
        classes: sortRecords(classes),
        memberships: sortRecords(memberships),
    };
}

function runRandomAction(school, { students, classes, memberships }, random) {
    const pickId = (records) => random.pickItem(records).id;
    const [studentId, classId] = [pickId(students), pickId(classes)];
    const userId = pickId(memberships.filter(({ id }) => id !== school.adminId));
    const { name } = generateStudent(random);
    const bindCall = (callName, input) => () => callAsAdmin(school, callName, input);
    const joinClass = async (fields) =>
        joinWithCode(school, await createInviteCode(school, { classId }), fields);
    const action = random.pickItem([
        () => joinClass({ displayName: name }),
        () => joinClass({ userId, studentName: name }),
        () => linkStudent(school, studentId, userId),
        bindCall('saveStudent', { name, classIds: [classId] }),
        bindCall('saveStudent', { studentId, name, classIds: [classId] }),
        bindCall('mergeStudents', { sourceId: studentId, targetId: students.at(-1).id }),
        bindCall('changeRole', { userId, role: random.pickItem(['student', 'teacher', 'admin']) }),
        bindCall('assignClasses', { userId, classIds: [classId] }),
        ...['unlink', 'remove', 'restore', 'erase'].map((verb) => bindCall(`${verb}Student`, { studentId })),
        ...['remove', 'restore'].map((verb) => bindCall(`${verb}Member`, { userId })),
        ...['archive', 'restore'].map((verb) => bindCall(`${verb}Class`, { classId })),
    ]);
    return action();
}

function expectConsistency({ students, classes, memberships }) {
    for (const schoolClass of classes) {
        expect(schoolClass).toEqual(updateRoster({ ...schoolClass, roster: {} }, students));
        if (schoolClass.isArchived) expect(schoolClass.studentIds).toEqual([]);
    }
    for (const membership of memberships) {
        expect(membership).toMatchObject(deriveAccessLists(membership, classes, students));
        const isActiveFamily = membership.status === 'active' && membership.role === 'student';
        if (isActiveFamily) expect(membership.studentIds).not.toEqual([]);
    }
    for (const { id, status, holderId, classIds } of students) {
        if (status === 'removed') expect(classIds).toEqual([]);
        else if (holderId)
            expect(memberships.find(({ userId }) => userId === holderId).studentIds).toContain(id);
    }
}

test.each([1, 2])('rosters and access lists stay consistent through random history %i', async (seed) => {
    const school = await createSchool({ clockTime: START_TIME });
    for (const name of ['Hifz 2', 'Fiqh 1']) {
        const classId = await school.addClass(name);
        await school.addStaff({ classId });
        school.advanceClock(MINUTE_MS);
        await school.addHeldStudent(classId);
        school.advanceClock(MINUTE_MS);
    }
    const random = createRandom(seed);
    let people = await loadPeople(school);
    let refusalCount = 0;
    for (let step = 0; step < STEP_COUNT; step += 1) {
        school.advanceClock(MINUTE_MS);
        await runRandomAction(school, people, random).catch((error) => {
            if (!(error instanceof HttpsError)) throw error;
            refusalCount += 1;
        });
        people = await loadPeople(school);
        expectConsistency(people);
    }
    expect(refusalCount).toBeLessThan(STEP_COUNT / 2);
});
