import '../../../../test/jest/setupTextDecoding';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildWorkbook } from '../../../../test/support/workbook';
import i18n from '../../../i18n/i18n';
import { formatDay } from '../../format';
import { describeMessage } from '../../imports/messages';
import { readFileTable, readTextTable } from '../../imports/readTable';
import { readTimetable } from '../readTimetable';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const HEADER = 'Date,Fajr,Dhuhr,Asr,Maghrib,Isha';
const TIMES = '5:09,12:18,3:02,5:40,7:06';

const readLines = (lines, choices) =>
    readTimetable(readTextTable(lines.join('\n')), { visibleMonth: '2027-02', ...choices });
const readDates = (dates, choices) =>
    readLines([HEADER, ...dates.map((date) => `${date},${TIMES}`)], choices);
const formatDays = ({ days }) => days.map(({ day, times }) => [day, ...Object.values(times)].join(' '));
const listDays = ({ days }) => days.map(({ day }) => day);
const describeAll = (messages) =>
    messages.map((message) => describeMessage(message, { t: i18n.t, formatDay }));
const listQuestionNames = ({ questions }) => questions.map(({ choiceName }) => choiceName);

test.each(readdirSync(FIXTURE_DIRECTORY))('reads %s without a question', async (fileName) => {
    const rows = await readFileTable(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)));
    const reading = readTimetable(rows, { visibleMonth: '2027-02' });
    expect(reading).toMatchObject({ questions: [], problems: [], warnings: [] });
    expect(formatDays(reading)).toEqual([
        '2027-02-27 05:09 12:18 15:02 17:40 19:06',
        '2027-02-28 05:07 12:18 15:04 17:42 19:08',
        '2027-03-01 05:05 12:18 15:05 17:44 19:10',
    ]);
});

describe('dates', () => {
    test.each([
        ['day first, from the run of dates', ['1/3/2027', '2/3/2027'], ['2027-03-01', '2027-03-02']],
        ['month first, from the run of dates', ['3/1/2027', '3/2/2027'], ['2027-03-01', '2027-03-02']],
        ['a new year', ['31 Dec', '1 Jan'], ['2026-12-31', '2027-01-01']],
        [
            'a month that is named only when it begins',
            ['30', '31', '1 Jun'],
            ['2027-05-30', '2027-05-31', '2027-06-01'],
        ],
        ['the French Tuesday', ['lun 1', 'mar 2', 'mer 3'], ['2027-02-01', '2027-02-02', '2027-02-03']],
        ['the leap day of a perpetual timetable', ['28', '29', '1'], ['2027-02-28', '2027-03-01']],
        ['digits alone', ['20270301'], ['2027-03-01']],
        ['a Hijri date in brackets', ['1 Mar 2027 (22 Ramadan)'], ['2027-03-01']],
        ['newest first', ['2027-03-02', '2027-03-01'], ['2027-03-01', '2027-03-02']],
        ['a repeated row', ['2027-03-01', '2027-03-01'], ['2027-03-01']],
    ])('handles %s', (name, dates, expected) => {
        const reading = readDates(dates);
        expect(reading).toMatchObject({ questions: [], problems: [] });
        expect(listDays(reading)).toEqual(expected);
    });

    test('a file without dates begins in the visible month', () => {
        expect(listDays(readLines([TIMES, TIMES]))).toEqual(['2027-02-01', '2027-02-02']);
    });

    test('month and day columns need no headings', () => {
        expect(listDays(readLines([1, 2, 3].map((date) => `6,${date},${TIMES}`)))[0]).toBe('2027-06-01');
    });

    test('numbered rows beside a Hijri column are ordinary dates', () => {
        expect(readLines([`Hijri,${HEADER}`, `24 Shaban,1,${TIMES}`]).questions).toEqual([]);
    });

    test('a title names the month of numbered rows', () => {
        expect(listDays(readLines(['Prayer times for June 2028', HEADER, `1,${TIMES}`]))).toEqual([
            '2028-06-01',
        ]);
    });

    test('a sheet names the month of its rows', async () => {
        const rows = [HEADER, `1,${TIMES}`].map((line) => line.split(','));
        const table = await readFileTable(buildWorkbook({ Mar: rows, Apr: rows }));
        expect(listDays(readTimetable(table, { visibleMonth: '2027-02' }))).toEqual([
            '2027-03-01',
            '2027-04-01',
        ]);
    });

    test('a title names the month of rows without dates', () => {
        expect(listDays(readLines(['March 2027', HEADER.slice(5), TIMES]))).toEqual(['2027-03-01']);
    });

    test('a note in the middle of a month does not change the month', () => {
        expect(listDays(readLines([HEADER, `1,${TIMES}`, 'Eid is on 10 March', `2,${TIMES}`]))).toEqual([
            '2027-02-01',
            '2027-02-02',
        ]);
    });

    test('a number beside the table is not taken for the date', () => {
        const reading = readLines([
            `Month,Day,${HEADER.slice(5)},Jumuah,1:00`,
            `3,1,${TIMES},Minutes,30`,
            `3,2,${TIMES},,`,
            `3,3,${TIMES},,`,
        ]);
        expect(listDays(reading)).toEqual(['2027-03-01', '2027-03-02', '2027-03-03']);
    });

    test('the chosen first month replaces a title’s', () => {
        expect(listDays(readLines(['June 2028', HEADER, `1,${TIMES}`], { firstMonth: '2027-09' }))).toEqual([
            '2027-09-01',
        ]);
    });

    test('the chosen first month replaces the assumed one', () => {
        expect(listDays(readDates(['1'], { firstMonth: '2027-09' }))).toEqual(['2027-09-01']);
    });

    test('a later header may order its columns differently', () => {
        const reading = readLines([
            HEADER,
            `1,${TIMES}`,
            'Date,Isha,Maghrib,Asr,Dhuhr,Fajr',
            '2,7:08,5:42,3:04,12:18,5:07',
        ]);
        expect(formatDays(reading)[1]).toBe('2027-02-02 05:07 12:18 15:04 17:42 19:08');
    });
});

describe('times', () => {
    test.each(['00:10', '12:10', '12:10 AM', '24:10'])('Isha at %s is after midnight', (isha) => {
        expect(readLines([HEADER, `1,1:40,1:11,5:36,9:37,${isha}`]).days[0].times.isha).toBe('00:10');
    });

    test('a heading that names two things is still the prayer’s start', () => {
        const reading = readLines([
            'Date,Suhoor/Fajr,Zawal/Zuhr,Asr,Maghrib/Iftar,Isha,Fajr Iqamah',
            `1,${TIMES},6:00`,
        ]);
        expect(reading).toMatchObject({ questions: [], mapping: { fajr: 1, dhuhr: 2, maghrib: 4 } });
    });

    test('a later header may respell a prayer', () => {
        expect(
            readLines([HEADER, `1,${TIMES}`, HEADER.replace('Dhuhr', 'Zuhr'), `2,${TIMES}`]).days,
        ).toHaveLength(2);
    });

    test.each([',', ' '])('ditto marks between %j repeat the time above', (separator) => {
        const lines = [HEADER, `1,${TIMES}`, '2,5:07,",",5:42,7:08'].map((line) =>
            line.replaceAll(',', separator),
        );
        expect(formatDays(readLines(lines))[1]).toBe('2027-02-02 05:07 12:18 15:02 17:42 19:08');
    });

    test('a column that is filled only when it changes is not a start time', () => {
        const reading = readLines([`${HEADER},Asr`, `1,${TIMES},3:30`, `2,${TIMES},`, `3,${TIMES},`]);
        expect(reading).toMatchObject({ questions: [], problems: [], mapping: { asr: 3 } });
    });

    test.each(['11:48', '11:48 PM', '23:48'])('Dhuhr at %s is before noon', (dhuhr) => {
        expect(readLines([HEADER, `1,5:09,${dhuhr},2:02,4:30,6:06`]).days[0].times.dhuhr).toBe('11:48');
    });

    test('a clock change is kept as written, without a warning', () => {
        const reading = readLines([
            HEADER,
            '26 Mar,4:11,12:11,3:33,6:29,7:47',
            '27 Mar,4:09,12:11,3:34,6:31,7:49',
            '28 Mar,5:06,1:10,4:35,7:32,8:50',
        ]);
        expect(reading.days.map(({ times }) => times.dhuhr)).toEqual(['12:11', '12:11', '13:10']);
        expect(reading.warnings).toEqual([]);
    });
});

describe('questions', () => {
    const TWO_ASR_LINES = [
        'Date,Fajr,Dhuhr,Asr Hanafi,Asr Shafi,Maghrib,Isha',
        '1,5:09,12:18,3:46,3:02,5:40,7:06',
    ];
    const CONGREGATION_ROW = '1\t5:09\t5:30\t6:46\t12:18\t1:00\t3:02\t4:00\t5:40\t5:47\t7:06\t8:00';

    test.each([
        ['two Asr columns', TWO_ASR_LINES, 'asr'],
        ['two Fajr columns', ['Date,Fajr 1,Fajr 2,Dhuhr,Asr,Maghrib,Isha', `1,4:55,${TIMES}`], 'fajr'],
        ['a congregation time alone', [`${HEADER} Jamaat`, `1,${TIMES}`], 'isha'],
        ['a missing column', ['Date,Fajr,Dhuhr,Asr,Maghrib', '1,5:09,12:18,3:02,5:40'], 'isha'],
        ['one ambiguous date', [HEADER, `03/04/2027,${TIMES}`], 'dateOrder'],
        ['Hijri dates with two-digit years', [HEADER, `21/09/48,${TIMES}`], 'firstDay'],
        ['dates that look like times', [HEADER, `0801,${TIMES}`], 'firstDay'],
        ['ranges of days', [HEADER, `1-5,${TIMES}`, `6-10,${TIMES}`, `11-15,${TIMES}`], 'areGapsConfirmed'],
        ['Hijri dates alone', [HEADER, `1 Ramadan 1448,${TIMES}`], 'firstDay'],
        ['rows numbered under a Hijri title', ['Ramadan 1448', HEADER, `1,${TIMES}`], 'date'],
        [
            'weekdays of another month',
            [`Day,${HEADER}`, `Thu,1,${TIMES}`, `Fri,2,${TIMES}`],
            'areWeekdaysIgnored',
        ],
        ['many columns without headings', [CONGREGATION_ROW], 'areColumnsConfirmed'],
        [
            'headings whose merged cells were lost',
            ['Date\tFajr\tSunrise\tZuhr\tAsr\tMaghrib\tIsha', CONGREGATION_ROW],
            'areColumnsConfirmed',
        ],
    ])('asks about %s', (name, lines, choiceName) => {
        expect(listQuestionNames(readLines(lines))).toEqual([choiceName]);
    });

    test('the earlier Asr is proposed', () => {
        expect(readLines(TWO_ASR_LINES).days[0].times.asr).toBe('15:02');
    });

    test('an answer closes its question and takes effect', () => {
        expect(readLines(TWO_ASR_LINES, { asr: 3 })).toMatchObject({
            questions: [],
            days: [{ times: { asr: '15:46' } }],
        });
    });

    test('start times are proposed among columns without headings', () => {
        expect(formatDays(readLines([CONGREGATION_ROW]))).toEqual([
            '2027-02-01 05:09 12:18 15:02 17:40 19:06',
        ]);
    });
});

describe('problems', () => {
    test.each([
        ['2,5:09,12:18,,5:40,7:06', 'Line 3: Asr has no time.'],
        ['2,,,,,', 'Line 3: Fajr has no time.'],
        ['2,5:09,12:18,3:72,5:40,7:06', 'Line 3: “3:72” under Asr isn’t a time.'],
        ['2,5:09 pm,12:18,3:02,5:40,7:06', 'Line 3: Fajr can’t be at 5:09 pm.'],
        ['2,5:09,12:18,3:02,2:40,7:06', 'Line 3: Maghrib at 2:40 isn’t later than the prayer before it.'],
        [`soon,${TIMES}`, 'Line 3: “soon” isn’t a date.'],
        [`,${TIMES}`, 'Line 3: The date is missing.'],
    ])('%s is named by line and cause', (line, expected) => {
        const reading = readLines([HEADER, `1,${TIMES}`, line, `3,${TIMES}`]);
        expect(describeAll(reading.problems)).toEqual([expected]);
        expect(listDays(reading)).toEqual(['2027-02-01', '2027-02-03']);
    });

    test.each([
        [
            'a merged cell that was dropped',
            [
                'Date,Fajr,Dhuhr,Asr,Maghrib,Iqamah,Isha,Isha Iqamah',
                '1,5:09,12:18,3:02,5:40,5:45,7:06,8:00',
                `2,${TIMES},8:00`,
            ],
        ],
        [
            'an extra time on a Friday',
            [
                '4 5:09 12:18 3:02 5:40 7:06',
                '5 5:09 12:18 3:02 5:40 7:06',
                '6 5:09 12:18 1:15 3:02 5:40 7:06',
            ],
        ],
    ])('a row with %s is left out', (name, lines) => {
        expect(readLines(lines).problems).toMatchObject([
            { reason: 'timetable.problems.misaligned', line: 3 },
        ]);
    });

    test('a day that the month lacks is a problem', () => {
        expect(readDates(['28', '30']).problems).toMatchObject([
            { reason: 'timetable.problems.noSuchDay', line: 3 },
        ]);
    });

    test('two rows that disagree about a day are both left out', () => {
        const reading = readLines([HEADER, `1,${TIMES}`, '1,5:20,12:18,3:02,5:40,7:06']);
        expect(reading).toMatchObject({ days: [], problems: [{ line: 2 }, { line: 3 }] });
    });

    test.each([
        ['tooManyDays', Array(801).fill(TIMES)],
        ['noTimes', [HEADER]],
        ['transposed', ['Fajr,5:09,5:07,5:05', 'Dhuhr,12:18,12:18,12:18', 'Asr,3:02,3:04,3:05']],
    ])('the whole file is refused with %s', (reason, lines) => {
        expect(() => readLines(lines)).toThrow(
            expect.objectContaining({
                details: expect.objectContaining({ reason: `timetable.errors.${reason}` }),
            }),
        );
    });
});

describe('warnings', () => {
    test('a time unlike its neighbours is pointed out', () => {
        const { warnings } = readLines([HEADER, `1,${TIMES}`, '2,5:09,12:18,4:02,5:40,7:06', `3,${TIMES}`]);
        expect(describeAll(warnings)).toEqual([
            'Line 3: Asr is 16:02, but about 15:02 on the days next to it.',
        ]);
    });

    test('sunrise in the Fajr column is pointed out', () => {
        expect(readLines([HEADER, '1,6:46,12:18,3:02,5:40,7:06']).warnings).toMatchObject([
            { reason: 'timetable.warnings.sunrise' },
        ]);
    });

    test('missing days are pointed out', () => {
        expect(describeAll(readDates(['1', '4']).warnings)).toEqual([
            'The file has no rows for 2 days from 2 February 2027.',
        ]);
    });
});
