import i18n from '../../../i18n/i18n';
import { formatDay } from '../../format';
import { describeMessage } from '../../imports/messages';
import { formatDays, HEADER, listDays, readDates, readLines, TIMES } from './readLines';

const describeAll = (messages) =>
    messages.map((message) => describeMessage(message, { t: i18n.t, formatDay }));
const listQuestionNames = ({ questions }) => questions.map(({ choiceName }) => choiceName);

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
        ['rows numbered under Dhu al-Hijjah', ['Dhu al-Hijjah 1448', HEADER, `1,${TIMES}`], 'date'],
        ['the last days of a Hijri month', ['End of Ramadan', HEADER, `21,${TIMES}`, `22,${TIMES}`], 'date'],
        ['numbered fasts alone', [HEADER.replace('Date', 'Fast'), `1,${TIMES}`, `2,${TIMES}`], 'firstDay'],
        ['a local midnight written in UTC', [HEADER, `2027-05-31T23:00:00.000Z,${TIMES}`], 'firstDay'],
        [
            'titles that name different months',
            ['Times for April', '14 March Road', HEADER, `1,${TIMES}`],
            'areTitlesIgnored',
        ],
        ['another month named only in a footer', [HEADER, `1,${TIMES}`, 'April 2027'], 'areTitlesIgnored'],
        ['a congregation time before the start', [`${HEADER},Fajr Jamaat`, `1,${TIMES},4:41`], 'fajr'],
        ['an earlier time under a merged heading', [`${HEADER},`, `1,${TIMES},6:51`], 'isha'],
        [
            'a second Asr under a merged heading',
            ['Date,Fajr,Dhuhr,Asr,,Maghrib,Isha', '1,5:09,12:18,3:02,3:46,5:40,7:06'],
            'asr',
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

    test('a month in a footer is a note when the title names one', () => {
        const lines = ['February 2027', HEADER, `1,${TIMES}`, 'Clocks go forward on 28 March'];
        expect(readLines(lines).questions).toEqual([]);
    });

    test('the earlier Asr is proposed', () => {
        expect(readLines(TWO_ASR_LINES).days[0].times.asr).toBe('15:02');
    });

    test('one mistyped day does not decide which Asr is earlier', () => {
        const lines = [`${HEADER},Asr 2`, `1,${TIMES},3:02`, `2,${TIMES},2:02`, `3,${TIMES},3:02`];
        expect(readLines(lines).mapping.asr).toBe(3);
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

    test('a day without times keeps its date in a file without dates', () => {
        const reading = readLines([TIMES, 'TBC,TBC,TBC,TBC,TBC', TIMES]);
        expect(listDays(reading)).toEqual(['2027-02-01', '2027-02-03']);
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
