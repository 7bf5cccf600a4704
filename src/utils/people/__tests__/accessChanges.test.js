import { listAccessLosses } from '../accessChanges';

const teacher = {
    institutionId: 'school',
    role: 'teacher',
    status: 'active',
    studentIds: ['own-child'],
    classIds: ['class-a'],
    pupilIds: ['own-child', 'pupil'],
    audiences: ['all'],
};

const listLosses = (previous, changes) => listAccessLosses([previous], [{ ...previous, ...changes }]);

test('a pupil who leaves the class is lost', () => {
    expect(listLosses(teacher, { pupilIds: ['own-child'] })).toMatchObject([
        { lostIds: ['pupil'], notice: null },
    ]);
});

test('a teacher’s own child who leaves their class is not lost', () => {
    expect(listLosses(teacher, { pupilIds: ['pupil'] })).toEqual([]);
});

test('an administrator who stops teaching loses nothing', () => {
    expect(listLosses({ ...teacher, role: 'admin' }, { classIds: [], pupilIds: [] })).toEqual([]);
});

test('a merge replaces the held student without a notice', () => {
    expect(listLosses(teacher, { studentIds: ['kept-record'] })).toMatchObject([{ notice: null }]);
});

test('a membership deleted from another device has ended', () => {
    expect(listAccessLosses([teacher], [])).toMatchObject([{ institutionId: 'school', isEnded: true }]);
});
