import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { IDLE_TIMEOUT_MS } from '../../src/hooks/useKeepAwake';
import {
    CLOSED_SESSION,
    OPEN_SESSION,
    SCAN_ENTRY,
    SCANNED_RECORD,
    SESSION_PATH,
} from './support/attendanceRecords';
import { BASE_RECORDS, NOW } from './support/records';
import { advanceTime, answerDialog, flushUpdates, renderApp, setDeviceState } from './support/renderApp';

const OK_ANSWER = { result: 'ok', studentId: 'maryam', status: 'present', points: 5, entry: SCAN_ENTRY };

function renderSession({ records, ...options } = {}) {
    return renderApp({
        userId: 'teacher',
        path: SESSION_PATH,
        records: { sessions: [OPEN_SESSION], ...records },
        ...options,
    });
}

function renderReport() {
    return renderSession({
        path: `${SESSION_PATH}/report`,
        records: { sessions: [CLOSED_SESSION], attendance: [SCANNED_RECORD] },
    });
}

async function pressButton(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await flushUpdates();
}

async function showCode(payload) {
    fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: payload });
    await flushUpdates();
}

const listRowLabels = () =>
    screen
        .getAllByRole('button', { name: /, (Not marked|Present|Late|Absent|Excused)$/ })
        .map((row) => row.props.accessibilityLabel);
const listScanCalls = (backend) => backend.call.mock.calls.filter(([name]) => name.startsWith('scan'));

const getLastWakeLockRelease = (display) => display.keepScreenAwake.mock.results.at(-1).value;

describe('scanning', () => {
    test.each([
        [OK_ANSWER, 'Present · +5', 'success'],
        [{ ...OK_ANSWER, status: 'late', points: 2 }, 'Late · +2', 'heavy'],
        [{ result: 'already_marked', studentId: 'maryam' }, 'Already marked', 'light'],
        [{ result: 'expired' }, 'Code expired', 'warning'],
        [{ result: 'foreign' }, 'Code not recognised', 'error'],
        [{ result: 'session_closed' }, 'Session ended', 'rigid'],
    ])('answer %# has its own banner and haptic', async (answer, expectedText, expectedHaptic) => {
        const { haptics } = await renderSession({ calls: { scanQr: () => answer } });
        await showCode('iq1:abc');
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(haptics.playHaptic.mock.calls).toEqual([[expectedHaptic]]);
    });

    test('each result is announced, also when its text repeats', async () => {
        await renderSession({ calls: { scanQr: () => ({ result: 'already_marked', studentId: 'maryam' }) } });
        AccessibilityInfo.announceForAccessibility.mockClear();
        await showCode('iq1:first');
        await showCode('iq1:second');
        expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
            ['Maryam Khan, Already marked'],
            ['Maryam Khan, Already marked'],
        ]);
    });

    test('a code left in view is sent once', async () => {
        const { backend } = await renderSession({ calls: { scanQr: () => OK_ANSWER } });
        for (let frame = 0; frame < 10; frame += 1) {
            await showCode('iq1:abc');
            await advanceTime(600);
        }
        expect(listScanCalls(backend)).toHaveLength(1);
    });

    test('a code left in view is sent again if its call failed', async () => {
        const scanQr = jest
            .fn()
            .mockRejectedValueOnce({ code: 'functions/internal' })
            .mockResolvedValue(OK_ANSWER);
        await renderSession({ calls: { scanQr } });
        await showCode('iq1:abc');
        await advanceTime(2000);
        await showCode('iq1:abc');
        expect(listRowLabels()).toContain('Maryam Khan, Present');
    });

    test('the next code does not wait for the last answer', async () => {
        const { backend } = await renderSession({ calls: { scanQr: () => new Promise(() => {}) } });
        await showCode('iq1:first');
        await showCode('iq1:second');
        expect(listScanCalls(backend).map(([, input]) => input.nonce)).toEqual(['first', 'second']);
    });

    test('a QR code that is not ours is refused without a call', async () => {
        const { backend } = await renderSession();
        await showCode('https://example.com/menu');
        expect(screen.getByText('Code not recognised')).toBeOnTheScreen();
        expect(listScanCalls(backend)).toEqual([]);
    });

    test('a scan keeps the screen awake', async () => {
        const { display } = await renderSession({ calls: { scanQr: () => OK_ANSWER } });
        await advanceTime(IDLE_TIMEOUT_MS - 1000);
        await showCode('iq1:abc');
        await advanceTime(2000);
        expect(getLastWakeLockRelease(display)).not.toHaveBeenCalled();
    });

    test('an idle scanner lets the screen lock', async () => {
        const { display } = await renderSession();
        await advanceTime(IDLE_TIMEOUT_MS);
        expect(getLastWakeLockRelease(display)).toHaveBeenCalled();
    });

    test('a denied camera leaves marking by hand', async () => {
        await renderSession({ services: { camera: { prepareCamera: async () => false } } });
        await pressButton('Yusuf Ali, Not marked');
        expect(screen.getByText('No camera – mark by hand')).toBeOnTheScreen();
        expect(listRowLabels()).toContain('Yusuf Ali, Present');
    });

    test('a denied camera is checked again on return to the app, without a second prompt', async () => {
        const prepareCamera = jest.fn(async () => false);
        await renderSession({ services: { camera: { prepareCamera } } });
        await setDeviceState({ isForeground: false });
        await setDeviceState({ isForeground: true });
        expect(prepareCamera.mock.calls).toEqual([[{ mayPrompt: true }], [{ mayPrompt: false }]]);
    });

    test('offline, the camera gives way to "Offline – mark by hand"', async () => {
        await renderSession();
        await setDeviceState({ isOnline: false });
        expect(screen.getByText('Offline – mark by hand')).toBeOnTheScreen();
        expect(screen.queryByTestId('camera')).toBeNull();
    });
});

describe('marking by hand', () => {
    test('taps cycle a row without moving it', async () => {
        await renderSession();
        for (const status of ['Not marked', 'Present', 'Absent']) await pressButton(`Maryam Khan, ${status}`);
        expect(listRowLabels()).toEqual([
            'Bilal Osman, Not marked',
            'Maryam Khan, Late',
            'Yusuf Ali, Not marked',
        ]);
    });

    test('"mark the rest present" leaves an excusal and its reason', async () => {
        await renderSession();
        await pressButton('Options for Bilal Osman');
        await pressButton('Excused', 'radio');
        fireEvent.changeText(screen.getByLabelText('Reason (optional)'), 'Dentist');
        await pressButton('Mark as excused');

        await pressButton('Mark the rest present');

        expect(listRowLabels()).toEqual([
            'Bilal Osman, Excused',
            'Maryam Khan, Present',
            'Yusuf Ali, Present',
        ]);
        expect(screen.getByText('Dentist')).toBeOnTheScreen();
    });

    test('Undo takes back only the last action', async () => {
        await renderSession();
        await pressButton('Bilal Osman, Not marked');
        await pressButton('Mark the rest present');
        await pressButton('Undo');
        expect(listRowLabels()).toEqual([
            'Bilal Osman, Present',
            'Maryam Khan, Not marked',
            'Yusuf Ali, Not marked',
        ]);
    });

    test('a refused mark is rolled back with a message', async () => {
        const { backend } = await renderSession();
        backend.commit.mockRejectedValue({ code: 'permission-denied' });
        await pressButton('Bilal Osman, Not marked');
        expect(listRowLabels()).toContain('Bilal Osman, Not marked');
        expect(screen.getByText(/^The mark for Bilal Osman was not saved/)).toBeOnTheScreen();
    });

    test('a pupil who joins mid-session is added below the others', async () => {
        const { backend } = await renderSession();
        const [schoolClass] = BASE_RECORDS.classes;
        const roster = {
            ...schoolClass.roster,
            adam: { name: 'Adam Noor', periods: [{ joinedAt: NOW, leftAt: null }] },
        };
        act(() => backend.setRecords('classes', [{ ...schoolClass, roster }]));
        await flushUpdates();
        expect(listRowLabels().at(-1)).toBe('Adam Noor, Not marked');
    });

    test('cancelling the question about unmarked pupils keeps the session open', async () => {
        const { backend } = await renderSession();
        await pressButton('End session');
        await answerDialog(false);
        expect(backend.call).not.toHaveBeenCalledWith('endSession', expect.anything());
        expect(screen.getByRole('button', { name: 'End session' })).toBeOnTheScreen();
    });
});

describe('the report', () => {
    test('calls an absentee’s guardian', async () => {
        const { links } = await renderReport();
        await pressButton('Call the guardian of Bilal Osman');
        expect(links.openUrl).toHaveBeenCalledWith('tel:07700900123');
    });

    test('is shared as text', async () => {
        const { files } = await renderReport();
        await pressButton('Share');
        await pressButton('As text');
        expect(files.shareText).toHaveBeenCalledWith(
            'Hifz 2 · 7 January 2027 · 17:00\nAttendance: 33%\nAbsent (2): Bilal Osman, Yusuf Ali\nPresent (1): Maryam Khan',
        );
    });

    test('is shared as CSV', async () => {
        const { files } = await renderReport();
        await pressButton('Share');
        await pressButton('As a CSV file');
        const [{ fileName, content }] = files.shareFile.mock.calls[0];
        expect(fileName).toBe('Hifz-2-2027-01-07.csv');
        expect(content.split('\r\n')[2]).toBe(
            'Hifz 2,2027-01-07,Maryam Khan,Present,Scanned,2027-01-07 17:02,',
        );
    });

    test('shows who changed a record, when, and from what', async () => {
        await renderReport();
        await pressButton('Maryam Khan');
        expect(screen.getByText('Not marked → Present')).toBeOnTheScreen();
        expect(screen.getByText('Ustadh Kareem · Thu 7 Jan, 17:02 · Scanned')).toBeOnTheScreen();
    });
});
