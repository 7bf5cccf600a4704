import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { CELEBRATION_DURATION_MS } from '../../src/components/progress/BadgeCelebration';
import { CLASS_ID, NOW, STUDENT_ID, TODAY } from './support/records';
import { advanceTime, flushUpdates, renderApp } from './support/renderApp';

const buildProgress = (fields) => [{ id: STUDENT_ID, studentId: STUDENT_ID, ...fields }];
const getButton = (name) => screen.getByRole('button', { name });
const queryCelebration = () => screen.queryByTestId('badge-celebration');

function renderProgress(fields, { path = 'progress', records } = {}) {
    return renderApp({ userId: 'student', path, records: { progress: buildProgress(fields), ...records } });
}

async function awardBadges({ backend }, badges) {
    act(() => backend.setRecords('progress', buildProgress({ badges })));
    await flushUpdates();
}

describe('Progress', () => {
    test('the week’s points start on Monday', async () => {
        await renderProgress({
            days: { '2027-01-03': { points: 100 }, '2027-01-04': { points: 5 }, [TODAY]: { points: 2 } },
        });
        expect(screen.getByText('+7 this week')).toBeOnTheScreen();
    });

    test('the chart covers 30 days', async () => {
        await renderProgress({
            days: { '2026-12-08': { points: 100 }, '2026-12-09': { points: 5 }, [TODAY]: { points: 2 } },
        });
        expect(screen.getByLabelText('Chart: 7 points in the last 30 days')).toBeOnTheScreen();
    });

    test('the rates come from the totals, without excused sessions', async () => {
        await renderProgress({
            totals: { present: 8, late: 1, absent: 1, excused: 5, tasksAssigned: 4, tasksApproved: 3 },
        });
        expect(screen.getByLabelText('Attendance, 90%, 9 of 10 in all')).toBeOnTheScreen();
        expect(screen.getByLabelText('Tasks done, 75%, 3 of 4 in all')).toBeOnTheScreen();
    });

    test('a rate with no records is a dash', async () => {
        await renderProgress({});
        expect(screen.getByLabelText('Attendance, –, None yet')).toBeOnTheScreen();
        expect(screen.getByLabelText('Tasks done, –, None yet')).toBeOnTheScreen();
    });

    test.each([
        'First surah, 1 to go',
        '7 days, 6 days to go',
        'Perfect month, 25 days to go',
        '500 points, 64 to go',
        '50 verses, Earned',
        '100 verses, 38 to go',
    ])('shows the badge "%s"', async (expectedName) => {
        await renderProgress({
            points: 436,
            totals: { versesVerified: 62 },
            days: { [TODAY]: { remembrances: 1 } },
            badges: { verses_50: NOW },
        });
        expect(getButton(expectedName)).toBeOnTheScreen();
    });

    test('a badge opens its rule and the day it was earned', async () => {
        await renderProgress({ badges: { first_surah: NOW } });
        fireEvent.press(getButton('First surah, Earned'));
        expect(screen.getByText('A whole surah verified by your teacher')).toBeOnTheScreen();
        expect(screen.getByText('Earned on 7 January 2027')).toBeOnTheScreen();
    });
});

describe('the points history', () => {
    test.each([
        ['attendance', 5, { classId: CLASS_ID, status: 'present' }, 'Hifz 2', 'Present · Today'],
        ['attendance', 0, { classId: CLASS_ID, status: 'absent' }, 'Hifz 2', 'Attendance corrected · Today'],
        ['task', 20, { title: 'Pillars of salah' }, 'Pillars of salah', 'Task approved · Today'],
        ['verse', 8, { surah: 67, verseCount: 4 }, 'Al-Mulk', '4 verses verified · Today'],
        ['remembrance', 3, {}, 'Remembrance', '3 completed · Today'],
    ])(
        'explains a %s event of %i points',
        async (reason, amount, detail, expectedTitle, expectedSubtitle) => {
            const event = {
                id: 'event',
                studentId: STUDENT_ID,
                reason,
                amount,
                detail,
                day: TODAY,
                createdAt: NOW,
            };
            await renderProgress({}, { path: 'progress/points', records: { pointsEvents: [event] } });
            for (const text of [expectedTitle, expectedSubtitle, `+${amount}`]) {
                expect(screen.getByText(text)).toBeOnTheScreen();
            }
        },
    );
});

describe('the celebration', () => {
    test('shows a new badge briefly', async () => {
        await awardBadges(await renderProgress({}), { first_surah: NOW });
        expect(within(queryCelebration()).getByText('First surah')).toBeOnTheScreen();
        await advanceTime(CELEBRATION_DURATION_MS);
        expect(queryCelebration()).toBeNull();
    });

    test('skips the badges that a new device finds', async () => {
        await renderProgress({ badges: { first_surah: NOW } });
        expect(queryCelebration()).toBeNull();
    });

    test('does not repeat after a restart', async () => {
        await awardBadges(await renderProgress({}), { first_surah: NOW });
        screen.unmount();
        await renderProgress({ badges: { first_surah: NOW } });
        expect(queryCelebration()).toBeNull();
    });

    test('shows a badge that was earned while the app was closed', async () => {
        await renderProgress({});
        screen.unmount();
        await renderProgress({ badges: { points_500: NOW } });
        expect(within(queryCelebration()).getByText('500 points')).toBeOnTheScreen();
    });

    test('shows two new badges in turn', async () => {
        await awardBadges(await renderProgress({}), { first_surah: NOW, verses_50: NOW });
        await advanceTime(CELEBRATION_DURATION_MS);
        expect(within(queryCelebration()).getByText('50 verses')).toBeOnTheScreen();
    });

    test('waits until the student returns to the tabs', async () => {
        await awardBadges(await renderProgress({}, { path: 'my-attendance' }), { first_surah: NOW });
        await advanceTime(2 * CELEBRATION_DURATION_MS);
        fireEvent.press(getButton('Back'));
        await flushUpdates();
        expect(within(queryCelebration()).getByText('First surah')).toBeOnTheScreen();
    });
});
