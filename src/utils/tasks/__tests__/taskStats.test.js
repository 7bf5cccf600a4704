import { getCompletion, getOnTimeShare, isOnTime } from '../taskStats';

const TIMEZONE = 'Europe/London';
const DUE_AT = Date.parse('2027-01-07T17:00:00Z');

test.each([
    ['submitted at the due time', true, { status: 'submitted', updatedAt: DUE_AT }],
    ['submitted after it', false, { status: 'submitted', updatedAt: DUE_AT + 1 }],
    ['resubmitted after it', true, { status: 'submitted', firstSubmittedAt: DUE_AT, updatedAt: DUE_AT + 1 }],
    ['approved from paper on the due day', true, { status: 'approved', approvedDay: '2027-01-07' }],
    ['approved from paper on a later day', null, { status: 'approved', approvedDay: '2027-01-08' }],
    ['not handed in', null, { status: 'started', updatedAt: DUE_AT }],
    ['without a due time', null, { status: 'submitted', updatedAt: DUE_AT, dueAt: null }],
])('isOnTime for work %s is %s', (name, expected, fields) => {
    expect(isOnTime({ dueAt: DUE_AT, ...fields }, TIMEZONE)).toBe(expected);
});

test('the on-time share leaves out work of unknown timing', () => {
    const assignments = [
        { dueAt: DUE_AT, status: 'submitted', updatedAt: DUE_AT },
        { dueAt: DUE_AT, status: 'submitted', updatedAt: DUE_AT + 1 },
        { dueAt: DUE_AT, status: 'assigned' },
    ];

    expect(getOnTimeShare(assignments, TIMEZONE)).toBe(0.5);
});

test('completion without assignments is null and not 0', () => {
    expect(getCompletion({ total: 0, approved: 0, submitted: 0 }).share).toBeNull();
});
