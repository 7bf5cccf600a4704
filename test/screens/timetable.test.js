import { screen } from '@testing-library/react-native';
import { WINTER_TIMES } from '../support/timetable';
import { previewPastedLines } from './support/imports';
import { pressButton, pressByRole } from './support/interactions';
import { BASE_RECORDS, TODAY } from './support/records';
import { advanceTime, answerDialog, renderApp } from './support/renderApp';

const HEADER = 'Date,Fajr,Dhuhr,Asr,Maghrib,Isha';
const SUMMER_TIMES = { fajr: '02:40', dhuhr: '13:10', asr: '17:30', maghrib: '21:40', isha: '00:30' };

const buildMonth = (days) => ({ id: Object.keys(days)[0].slice(0, 7), days });
const JANUARY = buildMonth({ [TODAY]: WINTER_TIMES });

async function renderAdmin(path) {
    const calls = { savePrayerTimes: jest.fn(() => ({})), setHijriShift: jest.fn(() => ({})) };
    await renderApp({ userId: 'admin', path, records: { prayerTimes: [JANUARY] }, calls });
    return calls;
}

describe('the prayer card', () => {
    async function renderToday(isoTime, prayerTimes) {
        jest.setSystemTime(Date.parse(isoTime));
        await renderApp({ userId: 'student', records: { prayerTimes } });
    }

    test('counts down to the next prayer', async () => {
        await renderToday('2027-01-07T15:30:00Z', [JANUARY]);
        expect(screen.getByText('in 42 min')).toBeOnTheScreen();
        await advanceTime(60_000);
        expect(screen.getByText('in 41 min')).toBeOnTheScreen();
    });

    test('shows the next month’s Fajr after the month’s last Isha', async () => {
        await renderToday('2027-01-31T20:00:00Z', [
            buildMonth({ '2027-01-31': WINTER_TIMES }),
            buildMonth({ '2027-02-01': { ...WINTER_TIMES, fajr: '06:01' } }),
        ]);
        expect(screen.getByText('in 10 h 1 min')).toBeOnTheScreen();
        expect(screen.getByLabelText('Fajr 06:01')).toBeOnTheScreen();
    });

    test('knows the previous month’s late Isha just after midnight', async () => {
        await renderToday('2027-07-01T00:05:00+01:00', [
            buildMonth({ '2027-06-30': SUMMER_TIMES }),
            buildMonth({ '2027-07-01': SUMMER_TIMES }),
        ]);
        expect(screen.getByText('in 25 min')).toBeOnTheScreen();
    });

    test('keeps today’s times when tomorrow has none', async () => {
        await renderToday('2027-01-07T20:00:00Z', [JANUARY]);
        expect(screen.getByLabelText('Isha 17:49')).toBeOnTheScreen();
    });

    test('does not skip to tomorrow when today has no times', async () => {
        await renderToday('2027-01-06T09:00:00Z', [JANUARY]);
        expect(screen.getByText('No timetable entered – ask your administrator')).toBeOnTheScreen();
    });
});

describe('the Hijri date', () => {
    test.each([
        [undefined, '29 Rajab'],
        [-2, '27 Rajab'],
    ])('with a shift of %s is %s', async (hijriShiftDays, expected) => {
        const institution = { ...BASE_RECORDS['/institutions'][0], hijriShiftDays };
        await renderApp({ userId: 'student', records: { '/institutions': [institution] } });
        expect(screen.getByText(`Thursday 7 January · ${expected}`)).toBeOnTheScreen();
    });

    test('is shifted by choosing today’s date', async () => {
        const { setHijriShift } = await renderAdmin('prayer-times');
        await pressButton('Hijri date');
        await pressByRole('radio', /28 Rajab/);
        await pressButton('Save');
        expect(setHijriShift).toHaveBeenCalledWith(expect.objectContaining({ hijriShiftDays: -1 }));
    });
});

test.each([
    ['2027-01-14', ['Prayer times run out after Thursday 14 January']],
    ['2027-01-15', []],
])('with times until %s, the Dashboard warns %j', async (lastDay, expected) => {
    const timetableRanges = [{ firstDay: TODAY, lastDay }];
    const institution = { ...BASE_RECORDS['/institutions'][0], timetableLastDay: lastDay, timetableRanges };
    await renderApp({ userId: 'admin', records: { '/institutions': [institution] } });
    expect(screen.queryAllByText(/run out/).map((element) => element.props.children)).toEqual(expected);
});

describe('the month view', () => {
    test('an empty day starts from the day before', async () => {
        const { savePrayerTimes } = await renderAdmin('prayer-times');
        await pressButton('Friday 8 January, Add times');
        await pressButton('Save');
        expect(savePrayerTimes).toHaveBeenCalledWith(
            expect.objectContaining({ days: { '2027-01-08': WINTER_TIMES } }),
        );
    });

    test('a day is cleared only after confirmation', async () => {
        const { savePrayerTimes } = await renderAdmin('prayer-times');
        await pressButton(/^Thursday 7 January/);
        await pressButton('Clear day');
        expect(savePrayerTimes).not.toHaveBeenCalled();
        await answerDialog(true);
        expect(savePrayerTimes).toHaveBeenCalledWith(expect.objectContaining({ days: { [TODAY]: null } }));
    });

    test('a malformed month in the link falls back to the current one', async () => {
        await renderAdmin('prayer-times?month=soon');
        expect(screen.getByText('January 2027')).toBeOnTheScreen();
    });
});

describe('the import preview', () => {
    test('names the days that will be replaced, and saves nothing yet', async () => {
        const { savePrayerTimes } = await renderAdmin('import-prayer-times');
        await previewPastedLines([HEADER, '7,6:20,12:12,1:52,4:12,5:49']);
        expect(screen.getByText('This replaces the times saved for 7 Jan.')).toBeOnTheScreen();
        expect(savePrayerTimes).not.toHaveBeenCalled();
    });

    test('saves only the valid days that change', async () => {
        const { savePrayerTimes } = await renderAdmin('import-prayer-times');
        await previewPastedLines([
            HEADER,
            '7,6:25,12:12,1:52,4:12,5:49',
            '8,6:25,12:12,1:52,4:12,5:49',
            '9,6:25,12:12,,4:12,5:49',
        ]);
        await pressButton('Save 1 day');
        expect(savePrayerTimes).toHaveBeenCalledWith(
            expect.objectContaining({ days: { '2027-01-08': WINTER_TIMES } }),
        );
    });

    test('cannot be saved until its question is answered', async () => {
        await renderAdmin('import-prayer-times');
        await previewPastedLines([
            'Date,Fajr,Dhuhr,Asr 1,Asr 2,Maghrib,Isha',
            '8,6:25,12:12,1:52,2:25,4:12,5:49',
        ]);
        expect(screen.getByRole('button', { name: 'Answer the question above first' })).toBeDisabled();
        await pressButton('Asr 2 · 2:25');
        expect(screen.getByRole('button', { name: 'Save 1 day' })).toBeEnabled();
    });

    test('pasted text is kept after it is refused', async () => {
        await renderAdmin('import-prayer-times');
        await previewPastedLines([HEADER]);
        expect(screen.getByText(/^No prayer times were found/)).toBeOnTheScreen();
        await pressButton('Change');
        expect(screen.getByLabelText('Pasted cells')).toHaveDisplayValue(HEADER);
    });
});

test('the current month starts at today, and shows earlier days on request', async () => {
    await renderAdmin('prayer-times');
    expect(screen.queryByRole('button', { name: /^Wednesday 6 January/ })).toBeNull();

    await pressButton('Show earlier days');

    expect(screen.getByRole('button', { name: /^Wednesday 6 January/ })).toBeOnTheScreen();
});
