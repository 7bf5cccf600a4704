import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildWorkbook } from '../../../../test/support/workbook';
import { readFileTable } from '../../imports/readTable';
import { readTimetable } from '../readTimetable';
import { formatDays, HEADER, listDays, readDates, readLines, TIMES } from './readLines';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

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
        [
            'days that a spreadsheet stored as months',
            ['2027-11-02', '2027-12-02', '13/02/2027'],
            ['2027-02-11', '2027-02-12', '2027-02-13'],
        ],
        [
            'two forms of date that agree',
            ['2027-02-11', '2027-02-12', '13/02/2027'],
            ['2027-02-11', '2027-02-12', '2027-02-13'],
        ],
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

    test.each([
        ['Prayer times for June 2028', '1', '2028-06-01'],
        ['May Prayer Timetable', '1', '2027-05-01'],
        ['Salah times - Apr', '1', '2027-04-01'],
        ['May Allah accept your prayers', '1', '2027-02-01'],
        ['Printable timetable for June 2027', '1', '2027-06-01'],
        ['June 2027 (printed on 3 May 2027)', '1', '2027-06-01'],
        ['Updated January 2027', '1', '2027-02-01'],
        ['Leeds Islamic Centre', '1', '2027-02-01'],
        ['Timetable 2026/27', '1 Feb', '2027-02-01'],
    ])('under the title "%s", the date "%s" is %s', (title, date, expected) => {
        expect(readLines([title, HEADER, `${date},${TIMES}`])).toMatchObject({
            questions: [],
            days: [{ day: expected }],
        });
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

    test('a later time under a merged heading is not the start', () => {
        expect(readLines([`${HEADER},`, `1,${TIMES},8:00`])).toMatchObject({
            questions: [],
            mapping: { isha: 5 },
        });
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

test.each(['Jamaat', 'Jama’ah times', 'Iqamah'])(
    'without dates, a row labelled "%s" is not a day',
    (label) => {
        const lines = [
            HEADER.replace('Date', ''),
            `,${TIMES}`,
            `${label},5:30,1:00,3:30,5:45,7:30`,
            `,${TIMES}`,
        ];
        expect(formatDays(readLines(lines))).toEqual([
            '2027-02-01 05:09 12:18 15:02 17:40 19:06',
            '2027-02-02 05:09 12:18 15:02 17:40 19:06',
        ]);
    },
);
