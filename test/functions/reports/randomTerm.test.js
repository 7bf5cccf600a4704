import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { listClosedSessions } from '../../../functions/src/domain/reports/classMonths.js';
import { summarizeAttendance } from '../../../functions/src/domain/reports/dashboard.js';
import { listRangeMonths } from '../../../functions/src/domain/reports/ranges.js';
import { buildReport } from '../../../functions/src/domain/reports/report.js';
import { buildStudentReport } from '../../../functions/src/domain/reports/studentReport.js';
import { METRICS } from '../../../src/utils/reports/metrics.js';
import { exportRecords } from '../../../src/utils/reports/recordsExport.js';
import { buildRegisterGridCsv, buildTableCsv } from '../../../src/utils/reports/reportCsv.js';
import { getDefaultSort } from '../../../src/utils/reports/reportRows.js';
import { callAsAdmin, createInviteCode } from '../../support/people.js';
import { createRandom } from '../../support/random.js';
import { buildRandomTerm, TERM_DAYS, TIMEZONE } from './buildRandomTerm.js';
import { buildExpectedCells, countEvents, listEvents, readRawRecords, wasEnrolled } from './rawCounts.js';

const SEEDS = [1, 2];
const SCOPES = [
    { className: 'all classes', fromDay: '2025-08-15', toDay: '2025-11-15' },
    { className: 'all classes', fromDay: '2025-09-14', toDay: '2025-10-11' },
    { className: 'Hifz 2', fromDay: '2025-08-28', toDay: '2025-10-16' },
    { className: 'Qaida 1', fromDay: '2025-09-09', toDay: '2025-09-21' },
];
const LABEL_HEADERS = { day: 'Date', month: 'Month', student: 'Student', class: 'Class' };
const TABLES = Object.keys(METRICS).flatMap((metricKey) =>
    Object.keys(LABEL_HEADERS).map((grouping) => [metricKey, grouping]),
);

const parseCsv = (text) =>
    Papa.parse(text, { header: true, delimiter: ',', dynamicTyping: true, skipEmptyLines: true }).data;
const sumAmounts = (pointsEvents) => pointsEvents.reduce((sum, { amount }) => sum + amount, 0);

describe.each(SEEDS)('a random term with seed %i', (seed) => {
    let school;
    let raw;
    let allEvents;

    const getName = (collection, id) => raw[collection].find((record) => record.id === id).name;

    beforeAll(async () => {
        school = await buildRandomTerm(createRandom(seed));
        raw = await readRawRecords(school);
        allEvents = listEvents(raw);
    });

    test('has something in every counter', () => {
        expect(Object.values(countEvents(allEvents))).not.toContain(0);
    });

    describe.each(SCOPES)('$className from $fromDay to $toDay', ({ className, ...range }) => {
        let input;
        let report;
        let events;

        const isInRange = ({ day }) => day >= range.fromDay && day <= range.toDay;

        const getEventLabel = (event, grouping) =>
            ({
                day: event.day,
                month: event.day.slice(0, 7),
                student: getName('students', event.studentId),
                class: getName('classes', event.classId),
            })[grouping];

        beforeAll(() => {
            const classes = raw.classes.filter(
                ({ name }) => className === 'all classes' || name === className,
            );
            const classMonths = raw.classMonths.filter(({ month }) => listRangeMonths(range).includes(month));
            input = { classes, classMonths, range, timezone: TIMEZONE };
            report = buildReport(input);
            events = allEvents.filter(
                (event) => isInRange(event) && classes.some(({ id }) => id === event.classId),
            );
        });

        test('the totals equal the raw count', () => {
            expect(report.totals).toEqual(countEvents(events));
        });

        test('lists exactly the students who belonged to the period', () => {
            const expectedStudents = raw.students.filter(
                (student) =>
                    input.classes.some(({ id }) => wasEnrolled(student, id, range)) ||
                    events.some(({ studentId }) => studentId === student.id),
            );
            expect(report.rows.student.map(({ name }) => name).sort()).toEqual(
                expectedStudents.map(({ name }) => name).sort(),
            );
        });

        test.each(TABLES)('the table of %s by %s equals the raw count', (metricKey, grouping) => {
            const view = { metric: METRICS[metricKey], grouping, sort: getDefaultSort(grouping) };
            const rows = parseCsv(buildTableCsv(report, view).content);
            const rowsByLabel = new Map(rows.map((row) => [row[LABEL_HEADERS[grouping]], row]));
            const labels = new Set([
                ...rowsByLabel.keys(),
                ...events.map((event) => getEventLabel(event, grouping)),
            ]);
            const emptyRow = buildExpectedCells([])[metricKey];
            expect(rowsByLabel.size).toBe(rows.length);
            for (const label of labels) {
                const labelEvents = events.filter((event) => getEventLabel(event, grouping) === label);
                expect(rowsByLabel.get(label) ?? emptyRow).toMatchObject(
                    buildExpectedCells(labelEvents)[metricKey],
                );
            }
        });

        test('the register grid holds every status exactly once', () => {
            const cells = parseCsv(buildRegisterGridCsv(report).content).flatMap((row) =>
                TERM_DAYS.flatMap((day) =>
                    (row[day]?.split(', ') ?? []).map((status) =>
                        [row.Student, row.Class, day, status.toLowerCase()].join(),
                    ),
                ),
            );
            const expectedCells = events
                .filter(({ counter }) => ['present', 'late', 'absent', 'excused'].includes(counter))
                .map(({ studentId, classId, day, counter }) =>
                    [getName('students', studentId), getName('classes', classId), day, counter].join(),
                );
            expect(cells.sort()).toEqual(expectedCells.sort());
        });

        test('each student’s report equals the raw count', () => {
            for (const student of raw.students) {
                const isOwn = ({ studentId }) => studentId === student.id;
                const pointsEvents = raw.pointsEvents.filter(isOwn);
                expect(
                    buildStudentReport({ ...input, student, progress: raw.progress.find(isOwn) ?? {} }),
                ).toMatchObject({
                    totals: countEvents(events.filter(isOwn)),
                    progress: {
                        rangePoints: sumAmounts(pointsEvents.filter(isInRange)),
                        totalPoints: sumAmounts(pointsEvents),
                        totalVerseCount: countEvents(allEvents.filter(isOwn)).versesVerified,
                    },
                });
            }
        });
    });

    test('the Dashboard’s counts and absentees equal the raw count on every day', () => {
        const sessions = listClosedSessions(raw.classMonths);
        for (const today of TERM_DAYS) {
            const dayEvents = allEvents.filter(({ day }) => day === today);
            const { present, late, absent, excused } = countEvents(dayEvents);
            const absentIds = dayEvents
                .filter(({ counter }) => counter === 'absent')
                .map(({ studentId }) => studentId);
            const { todayCounts, absentees } = summarizeAttendance({ classes: raw.classes, sessions, today });
            expect(todayCounts).toMatchObject({ present, late, absent, excused });
            expect(new Set(absentees.map(({ id }) => id))).toEqual(new Set(absentIds));
        }
    });

    describe('the full export', () => {
        const onProgress = jest.fn();
        let finalRaw;
        let files;
        let inviteCode;

        const readRows = (collection) => parseCsv(strFromU8(files[`${collection}.csv`]));

        beforeAll(async () => {
            // Another test file's closeForgottenSessions could otherwise close these during the export.
            for (const { id: sessionId } of raw.sessions.filter(({ state }) => state === 'open')) {
                await callAsAdmin(school, 'endSession', { sessionId });
            }
            finalRaw = await readRawRecords(school);
            inviteCode = await createInviteCode(school);
            const chunks = [];
            await exportRecords({
                callServer: (name, input) => callAsAdmin(school, name, { ...input, limit: 20 }),
                institution: await school.store.getInstitution(),
                writeBytes: (bytes) => chunks.push(bytes),
                onProgress,
                signal: new AbortController().signal,
            });
            files = unzipSync(Buffer.concat(chunks));
        });

        test.each([
            'students',
            'classes',
            'memberships',
            'sessions',
            'attendance',
            'marks',
            'tasks',
            'assignments',
            'hearings',
            'verseProgress',
            'pointsEvents',
        ])('holds every record of %s once', (collection) => {
            expect(readRows(collection).map(({ id }) => id)).toEqual(
                finalRaw[collection].map(({ id }) => id),
            );
        });

        test('names the student and the class of each record', () => {
            const expectedRows = finalRaw.attendance.map(({ studentId, classId, status }) => ({
                studentName: getName('students', studentId),
                className: getName('classes', classId),
                status,
            }));
            expect(readRows('attendance')).toMatchObject(expectedRows);
        });

        test('lists an invite without its code', () => {
            expect(readRows('invites')).toHaveLength(1);
            expect(strFromU8(files['invites.csv'])).not.toContain(inviteCode);
        });

        test('leaves out the progress counters, which include remembrances', () => {
            expect(strFromU8(files['progress.csv'])).not.toMatch(/totals|days/);
        });

        test('reports progress up to the total that it counted at the start', () => {
            const [{ totalCount }] = onProgress.mock.calls[0];
            expect(onProgress).toHaveBeenLastCalledWith({ exportedCount: totalCount, totalCount });
        });
    });
});
