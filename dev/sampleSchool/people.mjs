import { generateStudent } from '../../test/support/random.js';
import { SAMPLE_LOGINS } from './logins.mjs';

const { teacher, student, parent } = SAMPLE_LOGINS;

const SIBLING_FIELDS = {
    holderId: parent.userId,
    guardianName: 'Samira Farouk',
    guardianPhone: '07700 900461',
};

const CLASSES = [
    {
        fields: { name: 'Hifz 2', meetingDays: [1, 2, 3, 4, 5], meetingTime: '17:00' },
        teacherIndex: 0,
        namedStudents: [
            { name: 'Maryam Khan', holderId: student.userId },
            { name: 'Ibrahim Farouk', ...SIBLING_FIELDS },
        ],
        otherStudentCount: 16,
    },
    {
        fields: { name: 'Fiqh 1', meetingDays: [6, 7], meetingTime: '10:00' },
        teacherIndex: 0,
        namedStudents: [{ name: 'عبد الله الحسن' }],
        otherStudentCount: 11,
    },
    {
        fields: { name: 'Qaida 1', meetingDays: [1, 3, 5], meetingTime: '16:30' },
        teacherIndex: 1,
        namedStudents: [{ name: 'Sara Farouk', ...SIBLING_FIELDS }],
        otherStudentCount: 9,
    },
];

/** Resolves to classrooms: { school, classId, teacherId, studentIds, name, meetingDays, meetingTime }. */
export async function addPeople({ school, random }) {
    const teacherIds = [
        await school.addStaff({ userId: teacher.userId, displayName: 'Ustadh Kareem' }),
        await school.addStaff({ displayName: 'Ustadha Huda' }),
    ];
    const classrooms = [];
    for (const { fields, teacherIndex, namedStudents, otherStudentCount } of CLASSES) {
        const teacherId = teacherIds[teacherIndex];
        const classId = await school.addClass(fields.name, { ...fields, teacherIds: [teacherId] });
        const otherStudents = Array.from({ length: otherStudentCount }, () => generateStudent(random));
        const studentIds = await school.addStudents(classId, [...namedStudents, ...otherStudents]);
        classrooms.push({ school, classId, teacherId, studentIds, ...fields });
    }
    await school.call('updateProfile', parent.userId, { displayName: SIBLING_FIELDS.guardianName });
    return classrooms;
}
