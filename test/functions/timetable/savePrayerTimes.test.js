import { addDays, listDays } from '../../../functions/src/domain/time.js';
import { prayerMonthsFrom } from '../../../functions/src/domain/timetable/queries.js';
import { createSchool } from '../../support/school.js';
import { generateTimesByDay, WINTER_TIMES } from '../../support/timetable.js';

let school;

const saveDays = (days) => school.call('savePrayerTimes', school.adminId, { days });
const generateDays = (dayCount) =>
    generateTimesByDay(listDays('2027-01-01', addDays('2027-01-01', dayCount - 1)));

beforeEach(async () => {
    school = await createSchool({ clockTime: Date.parse('2027-01-07T12:00:00Z') });
});

test('a save replaces its own days and keeps the month’s others', async () => {
    const editedTimes = { ...WINTER_TIMES, fajr: '06:20' };
    await saveDays({ '2027-01-07': WINTER_TIMES, '2027-01-08': WINTER_TIMES });
    await saveDays({ '2027-01-08': editedTimes });
    expect(await school.store.get('prayerTimes', '2027-01')).toEqual({
        id: '2027-01',
        month: '2027-01',
        days: { '2027-01-07': WINTER_TIMES, '2027-01-08': editedTimes },
    });
});

test('800 days are stored as one document a month', async () => {
    await saveDays(generateDays(800));
    expect(await school.store.count(prayerMonthsFrom, { fromMonth: '2027-01' })).toBe(27);
});

test('clearing a month’s last day deletes its document', async () => {
    await saveDays({ '2027-01-07': WINTER_TIMES });
    await saveDays({ '2027-01-07': null });
    expect(await school.store.get('prayerTimes', '2027-01')).toBeNull();
});

test('the institution’s coverage follows a cleared day', async () => {
    await saveDays(generateDays(32));
    await saveDays({ '2027-02-01': null, '2027-01-10': null });
    expect(await school.store.getInstitution()).toMatchObject({
        timetableLastDay: '2027-01-31',
        timetableRanges: [
            { firstDay: '2027-01-01', lastDay: '2027-01-09' },
            { firstDay: '2027-01-11', lastDay: '2027-01-31' },
        ],
    });
});

test('concurrent saves to one month keep both days', async () => {
    await Promise.all([saveDays({ '2027-01-07': WINTER_TIMES }), saveDays({ '2027-01-08': WINTER_TIMES })]);
    expect(Object.keys((await school.store.get('prayerTimes', '2027-01')).days)).toHaveLength(2);
});

test.each([
    ['times out of order', { '2027-01-07': { ...WINTER_TIMES, asr: '11:00' } }],
    ['a missing prayer', { '2027-01-07': { fajr: '06:25' } }],
    ['a day that does not exist', { '2027-02-30': WINTER_TIMES }],
    ['no days', {}],
    ['801 days', generateDays(801)],
])('a save with %s is refused', async (name, days) => {
    await expect(saveDays(days)).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('the Hijri shift is stored on the institution', async () => {
    await school.call('setHijriShift', school.adminId, { hijriShiftDays: -2 });
    expect((await school.store.getInstitution()).hijriShiftDays).toBe(-2);
});

test('a Hijri shift of three days is refused', async () => {
    await expect(school.call('setHijriShift', school.adminId, { hijriShiftDays: 3 })).rejects.toMatchObject({
        code: 'invalid-argument',
    });
});
