import { getSessionBounds } from '@rehal/functions/domain/attendance/session';
import { DAY_MS } from '@rehal/functions/domain/time';
import { act, screen } from '@testing-library/react-native';
import { CLOSED_SESSION, OPEN_SESSION } from './support/attendanceRecords';
import { pressButton } from './support/interactions';
import { BASE_RECORDS, CLASS_ID, NOW } from './support/records';
import { advanceTime, flushUpdates, renderApp } from './support/renderApp';

const renderClasses = (options) => renderApp({ userId: 'teacher', path: 'classes', ...options });

const listSessionWrites = (backend) =>
    backend.commit.mock.calls
        .flatMap(([, writes]) => writes)
        .filter(({ collection }) => collection === 'sessions');

describe('Classes', () => {
    test('lists today’s classes first', async () => {
        const [schoolClass] = BASE_RECORDS.classes;
        const classes = [{ ...schoolClass, id: 'class-b', name: 'Arabic 1', meetingDays: [6] }, schoolClass];
        await renderApp({ userId: 'admin', path: 'classes', records: { classes } });
        const labels = screen
            .getAllByRole('button', { name: /^Start session/ })
            .map((button) => button.props.accessibilityLabel);
        expect(labels).toEqual(['Start session, Hifz 2', 'Start session, Arabic 1']);
    });

    test('points out two sessions for one lesson', async () => {
        await renderClasses({
            records: { sessions: [CLOSED_SESSION, { ...CLOSED_SESSION, id: 'session-b' }] },
        });
        expect(screen.getByText('Two registers cover one lesson')).toBeOnTheScreen();
    });

    test('marks a meeting day without a register in the calendar', async () => {
        await renderApp({ userId: 'teacher', path: `classes/${CLASS_ID}/registers` });
        expect(
            screen.getByRole('button', { name: 'Tuesday 5 January, No register was taken' }),
        ).toBeOnTheScreen();
    });
});

describe('Start session', () => {
    test('joins a co-teacher’s session that the listener has not yet reported', async () => {
        const sessions = [];
        const { backend } = await renderClasses({ records: { sessions } });
        sessions.push(OPEN_SESSION);

        await pressButton('Start session, Hifz 2');

        expect(screen.getByRole('button', { name: 'End session' })).toBeOnTheScreen();
        expect(listSessionWrites(backend)).toEqual([]);
    });

    test('starts one session on a stalled connection, even if tapped twice', async () => {
        const { backend } = await renderClasses();
        jest.spyOn(backend, 'fetch').mockReturnValue(new Promise(() => {}));

        await pressButton('Start session, Hifz 2');
        await pressButton('Start session, Hifz 2');
        await advanceTime(3000);

        expect(listSessionWrites(backend)).toHaveLength(1);
    });

    test('keeps the camera on a phone whose clock is a day fast', async () => {
        const { backend } = await renderClasses();
        await pressButton('Start session, Hifz 2');
        const [{ id }] = listSessionWrites(backend);
        const startedAt = NOW - DAY_MS;
        const session = { ...OPEN_SESSION, id, startedAt, ...getSessionBounds(startedAt, 'Europe/London') };

        act(() => backend.setRecords('sessions', [session]));
        await flushUpdates();

        expect(screen.getByTestId('camera')).toBeOnTheScreen();
    });
});
