import { areNamesSimilar, mergeEnrolments } from '../duplicates.js';

test.each([
    ['Muhammad Ali', 'Mohamed Aly'],
    ['Fatimah Osman', 'Fatima Usman'],
    ['Maryam', 'Maryam Khan'],
    ['Maryam Khan', 'Maryam Noor Khan'],
    ['Abdul Rahman', 'Abdulrahman'],
    ['أحمد حسن', 'احمد حَسَن'],
])('%s is similar to %s', (firstName, secondName) => {
    expect(areNamesSimilar(firstName, secondName)).toBe(true);
});

test.each([
    ['Maryam Khan', 'Zayd Khan'],
    ['Maryam Khan', 'Maryam Patel'],
    ['Ali Hassan', 'Hassan Ali'],
    ['أحمد حسن', 'محمد حسن'],
])('%s is not similar to %s', (firstName, secondName) => {
    expect(areNamesSimilar(firstName, secondName)).toBe(false);
});

describe('mergeEnrolments', () => {
    const buildEnrolment = (joinedAt, leftAt, classId = 'class-a') => ({ classId, joinedAt, leftAt });

    test('joins overlapping periods of one class', () => {
        const enrolments = [buildEnrolment(5, null), buildEnrolment(1, 6), buildEnrolment(7, 8)];
        expect(mergeEnrolments(enrolments)).toEqual([buildEnrolment(1, null)]);
    });

    test('keeps a gap between periods', () => {
        const enrolments = [buildEnrolment(1, 2), buildEnrolment(5, null)];
        expect(mergeEnrolments(enrolments)).toEqual(enrolments);
    });

    test('keeps different classes apart', () => {
        const enrolments = [buildEnrolment(1, null), buildEnrolment(2, null, 'class-b')];
        expect(mergeEnrolments(enrolments)).toEqual(enrolments);
    });
});
