import { act, screen, within } from '@testing-library/react-native';
import { pressButton, pressByRole } from './support/interactions';
import { createMemoryBackend } from './support/memoryBackend';
import { BASE_RECORDS, STUDENT_ID } from './support/records';
import { flushUpdates, renderApp, setDeviceState } from './support/renderApp';
import { DECEMBER, REPORT_RECORDS } from './support/reportRecords';

function renderScreen({ userId = 'teacher', path = 'reports', records, services } = {}) {
    return renderApp({ userId, path, records: { ...REPORT_RECORDS, ...records }, services });
}

function listRowLabels() {
    return screen
        .getAllByLabelText(/, (Rate|Verses) \S+$/)
        .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

const listRowTitles = () => listRowLabels().map((label) => label.split(',')[0]);

describe('Reports', () => {
    test('lists only the days that had a class, newest first', async () => {
        await renderScreen();
        expect(listRowLabels()).toEqual([
            'Thu 7 Jan, Late 0, Absent 1, Rate 67%',
            'Tue 5 Jan, Late 1, Absent 1, Rate 67%',
            'Thu 31 Dec, Late 0, Absent 2, Rate 33%',
            'Tue 29 Dec, Late 0, Absent 1, Rate 67%',
        ]);
    });

    test('draws the chart with labelled axes', async () => {
        await renderScreen();
        await pressByRole('radio', 'Students');
        const chart = within(screen.getByLabelText(/^Bar chart: Attendance by student/));
        expect(chart.getByText('75%')).toBeOnTheScreen();
        expect(chart.getByText('Bilal Osman')).toBeOnTheScreen();
    });

    test('a column header sorts from high to low, and then from low to high', async () => {
        await renderScreen();
        await pressByRole('radio', 'Students');
        await pressButton('Sort by Rate');
        expect(listRowTitles()).toEqual(['Maryam Khan', 'Yusuf Ali', 'Bilal Osman']);
        await pressButton('Sort by Rate, now descending');
        expect(listRowTitles()).toEqual(['Bilal Osman', 'Yusuf Ali', 'Maryam Khan']);
    });

    test('task completion tells 0% apart from no tasks', async () => {
        await renderScreen();
        await pressByRole('radio', 'Tasks');
        expect(listRowLabels()).toEqual([
            'Bilal Osman, Set 2, Done 0, Rate 0%',
            'Maryam Khan, Set 2, Done 1, Rate 50%',
            'Yusuf Ali, Set 0, Done 0, Rate –',
        ]);
    });

    test('submitted work is counted beside approved work', async () => {
        const assignment = { id: 'task-a_bilal', classId: 'class-a', day: '2027-01-05', status: 'submitted' };
        await renderScreen({ records: { assignments: [assignment] } });
        await pressByRole('radio', 'Tasks');
        expect(screen.getByText('1 of 4 approved\n1 submitted')).toBeOnTheScreen();
    });

    test('an administrator sees classes side by side', async () => {
        await renderScreen({ userId: 'admin' });
        await pressByRole('radio', 'Classes');
        expect(listRowLabels()).toEqual([
            'Hifz 2, 3 students, Late 1, Absent 5, Rate 58%',
            'Qaida 1, 1 student, Late 0, Absent 0, Rate 100%',
        ]);
    });

    test('a teacher is offered their own classes only', async () => {
        await renderScreen();
        await pressButton('Class: Hifz 2');
        expect(screen.getByRole('radio', { name: 'Hifz 2' })).toBeOnTheScreen();
        expect(screen.queryByText('Qaida 1')).toBeNull();
    });

    test('a preset changes the period', async () => {
        await renderScreen();
        await pressButton('Period: Last 30 days');
        await pressByRole('radio', 'Last month');
        expect(listRowTitles()).toEqual(['Thu 31 Dec', 'Tue 29 Dec']);
    });

    test('follows the server’s changes', async () => {
        const { backend } = await renderScreen();
        act(() => backend.setRecords('classMonths', [DECEMBER]));
        await flushUpdates();
        expect(screen.getByText('3 of 6 attended')).toBeOnTheScreen();
    });

    test('a period without records says what to do', async () => {
        await renderScreen({ records: { classMonths: [] } });
        expect(screen.getByText('Take a register, or choose a longer period.')).toBeOnTheScreen();
    });

    test('offline, says that the report will load on reconnecting', async () => {
        const backend = createMemoryBackend({ records: BASE_RECORDS });
        const watch = (source, onData) =>
            source.definition?.collection === 'classMonths' ? jest.fn() : backend.watch(source, onData);
        await renderScreen({ services: { backend: { ...backend, watch } } });
        await setDeviceState({ isOnline: false });
        expect(screen.getByText(/It will load when you reconnect/)).toBeOnTheScreen();
    });

    test('the register grid goes to the share sheet', async () => {
        const { files } = await renderScreen();
        await pressButton('Export');
        await pressButton(/^Register grid/);
        const [{ fileName, content }] = files.shareFile.mock.lastCall;
        expect(fileName).toBe('Register-grid-Hifz-2-2026-12-09-2027-01-07.csv');
        expect(content).toContain('Bilal Osman,Hifz 2,Present,Absent,Absent,Absent,1,0,3,0,25');
    });
});

describe('a student’s page', () => {
    const path = `reports/students/${STUDENT_ID}`;

    test('shows the period’s points beside the total', async () => {
        await renderScreen({ path });
        expect(screen.getByLabelText('Points: 31')).toBeOnTheScreen();
        expect(screen.getByText('Hifz 2 · 120 points')).toBeOnTheScreen();
    });

    test('ignores an invalid period in its address', async () => {
        await renderScreen({ path: `${path}?fromDay=2027-02-31&toDay=soon` });
        expect(screen.getByRole('button', { name: 'Period: Last 90 days' })).toBeOnTheScreen();
    });

    test('shows a teacher only the class records of a pupil who has left', async () => {
        const memberships = BASE_RECORDS.memberships.map((membership) => ({ ...membership, pupilIds: [] }));
        await renderScreen({ path, records: { memberships } });
        expect(screen.getByText('4 of 4 attended')).toBeOnTheScreen();
        expect(screen.queryByText('Points')).toBeNull();
    });

    test('says that an unknown student does not exist', async () => {
        await renderScreen({ path: 'reports/students/unknown' });
        expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
    });

    test('leads to a PDF for the whole class', async () => {
        const printer = { sharePdf: jest.fn(async () => {}) };
        await renderScreen({ path, services: { printer } });
        await pressButton('Report for parents');
        await pressButton('Reports for: Maryam Khan');
        await pressByRole('radio', 'Everyone in Hifz 2');
        await pressButton('Share as PDF');
        const [{ fileName, html }] = printer.sharePdf.mock.lastCall;
        expect(fileName).toBe('Report-for-Hifz-2-2027-01-07.pdf');
        expect(html.match(/<article>/g)).toHaveLength(3);
    });
});
