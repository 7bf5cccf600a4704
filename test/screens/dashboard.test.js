import { DAY_MS, MINUTE_MS, SECOND_MS } from '@rehal/functions/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { CLOSED_SESSION, OPEN_SESSION, SCANNED_RECORD } from './support/attendanceRecords';
import { pressButton } from './support/interactions';
import { createMemoryBackend } from './support/memoryBackend';
import { buildStoredStudent } from './support/peopleRecords';
import { BASE_RECORDS, NOW, TODAY } from './support/records';
import { advanceTime, flushUpdates, renderApp } from './support/renderApp';
import { DECEMBER, OTHER_CLASS, REPORT_RECORDS } from './support/reportRecords';

const [INSTITUTION] = BASE_RECORDS['/institutions'];

function renderDashboard(records, calls) {
    return renderApp({
        userId: 'admin',
        path: 'dashboard',
        records: { ...REPORT_RECORDS, sessions: [CLOSED_SESSION], ...records },
        calls,
    });
}

test('shows today’s attendance and how many registers are in', async () => {
    await renderDashboard();
    expect(screen.getByText('67%')).toBeOnTheScreen();
    expect(screen.getByText('2 of 3\n1 of 2 registers')).toBeOnTheScreen();
});

test('shows a dash, not 0%, before the first register of the day', async () => {
    await renderDashboard({ classMonths: [DECEMBER], sessions: [] });
    expect(screen.getByText('–')).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 registers')).toBeOnTheScreen();
});

test('flags a class once its late threshold passes without a session', async () => {
    await renderDashboard({ classMonths: [DECEMBER], sessions: [] });
    expect(screen.queryByText('Hifz 2 has no register')).toBeNull();
    await advanceTime(5 * MINUTE_MS);
    expect(screen.getByText('Hifz 2 has no register')).toBeOnTheScreen();
});

test('says why each pupil needs attention', async () => {
    await renderDashboard();
    expect(screen.getByRole('button', { name: 'Absent 3 times in a row' })).toHaveTextContent(/Bilal Osman/);
    expect(screen.getByRole('button', { name: '50% over 4 weeks' })).toHaveTextContent(/Yusuf Ali/);
});

test('offers to merge a likely duplicate, who would otherwise be marked absent every day', async () => {
    const original = buildStoredStudent('original', 'Idris Noor');
    const duplicate = { ...buildStoredStudent('duplicate', 'Idris Nur'), duplicateOfId: original.id };
    await renderDashboard({ students: [original, duplicate] });
    await pressButton(/May be on the register twice/);
    expect(screen.getByText('Is this the same child?')).toBeOnTheScreen();
});

test('uses the institution’s own threshold', async () => {
    await renderDashboard({ '/institutions': [{ ...INSTITUTION, attentionPercent: 50 }] });
    expect(screen.queryByText('Yusuf Ali')).toBeNull();
});

test('saves a new threshold', async () => {
    const setAttentionThreshold = jest.fn(() => ({}));
    await renderDashboard({}, { setAttentionThreshold });
    await pressButton('Set who needs attention');
    await pressButton('Increase Attendance under (%)');
    await pressButton('Save');
    expect(setAttentionThreshold).toHaveBeenCalledWith(expect.objectContaining({ attentionPercent: 80 }));
});

test('an absentee’s call button dials the guardian', async () => {
    const { links } = await renderDashboard();
    fireEvent.press(screen.getAllByRole('button', { name: 'Call the guardian of Bilal Osman' }).at(-1));
    await flushUpdates();
    expect(links.openUrl).toHaveBeenCalledWith('tel:07700900123');
});

test('the call button says so when there is no number', async () => {
    const { links } = await renderDashboard();
    await pressButton('Call the guardian of Yusuf Ali');
    expect(screen.getByText('There is no guardian’s number for Yusuf Ali')).toBeOnTheScreen();
    expect(links.openUrl).not.toHaveBeenCalled();
});

test('recounts the arrivals of a session in progress each minute', async () => {
    const { backend } = await renderDashboard({ sessions: [OPEN_SESSION], attendance: [SCANNED_RECORD] });
    expect(screen.getByText('1 here so far')).toBeOnTheScreen();
    const lateRecord = { ...SCANNED_RECORD, id: 'session-a_yusuf', status: 'late' };
    act(() => backend.setRecords('attendance', [SCANNED_RECORD, lateRecord]));
    await advanceTime(MINUTE_MS);
    await flushUpdates();
    expect(screen.getByText('2 here so far')).toBeOnTheScreen();
});

test('a long list of absentees opens in full in a sheet', async () => {
    const studentIds = Array.from({ length: 9 }, (_, index) => `pupil-${index}`);
    const mapStudents = (getValue) => Object.fromEntries(studentIds.map((id) => [id, getValue(id)]));
    const roster = mapStudents((name) => ({ ...OTHER_CLASS.roster.sara, name }));
    const sessions = { 'session-b': { day: TODAY, statuses: mapStudents(() => 'absent') } };
    await renderDashboard({
        classes: [{ ...OTHER_CLASS, studentIds, roster }],
        classMonths: [{ id: 'class-b_2027-01', classId: OTHER_CLASS.id, month: '2027-01', sessions }],
    });
    expect(screen.queryByText('pupil-8')).toBeNull();
    await pressButton('Show all 9, Absent today');
    expect(screen.getByText('pupil-8')).toBeOnTheScreen();
});

test('a new institution sees "No classes" and the checklist', async () => {
    await renderDashboard({ classes: [], classMonths: [], sessions: [] });
    expect(screen.getByText('No classes – create one')).toBeOnTheScreen();
    expect(screen.getByText('0 of 5 done')).toBeOnTheScreen();
});

test('the checklist’s invite step starts a teacher’s code', async () => {
    await renderDashboard({ classes: [], classMonths: [], sessions: [] });
    await pressButton(/Invite your teachers/);
    expect(screen.getByRole('radio', { name: 'Teacher' })).toBeChecked();
});

test('the checklist ticks off the steps that are done', async () => {
    await renderDashboard({
        '/institutions': [{ ...INSTITUTION, createdAt: NOW - DAY_MS }],
        classMonths: [],
        sessions: [],
    });
    expect(screen.getByText('3 of 5 done')).toBeOnTheScreen();
});

test('the checklist does not return after a long holiday', async () => {
    await renderDashboard({ classMonths: [], sessions: [] });
    expect(screen.queryByText('Getting started')).toBeNull();
});

describe('reopened while the server does not answer', () => {
    async function reopenDashboard(delayMs) {
        await advanceTime(SECOND_MS);
        screen.unmount();
        jest.setSystemTime(NOW + delayMs);
        const backend = { ...createMemoryBackend({ records: BASE_RECORDS }), watch: () => () => {} };
        await renderApp({ userId: 'admin', path: 'dashboard', services: { backend } });
    }

    test('shows the figures saved earlier today', async () => {
        await renderDashboard();
        await reopenDashboard(MINUTE_MS);
        expect(screen.getByText('2 of 3\n1 of 2 registers')).toBeOnTheScreen();
    });

    test('does not flag a register that fell due since', async () => {
        await renderDashboard({ classMonths: [DECEMBER], sessions: [] });
        await reopenDashboard(30 * MINUTE_MS);
        expect(screen.getByText('0 of 2 registers')).toBeOnTheScreen();
        expect(screen.queryByText('Hifz 2 has no register')).toBeNull();
    });

    test('does not show yesterday’s figures as today’s', async () => {
        await renderDashboard();
        await reopenDashboard(DAY_MS);
        expect(screen.getByText('Reports')).toBeOnTheScreen();
        expect(screen.queryByText('67%')).toBeNull();
    });
});
