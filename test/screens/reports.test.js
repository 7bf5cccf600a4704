import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { createOutputFile } from '../../src/services/outputFile';
import { BASE_RECORDS, NOW, STUDENT_ID } from './support/records';
import { flushUpdates, renderApp } from './support/renderApp';
import { DECEMBER, REPORT_RECORDS } from './support/reportRecords';

jest.mock('../../src/services/outputFile', () => ({ createOutputFile: jest.fn() }));

function renderScreen({ userId = 'teacher', path = 'reports', records, services } = {}) {
    return renderApp({ userId, path, records: { ...REPORT_RECORDS, ...records }, services });
}

async function pressControl(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
    await flushUpdates();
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
        await pressControl('radio', 'Pupils');
        const chart = within(screen.getByLabelText(/^Bar chart: Attendance by pupil/));
        expect(chart.getByText('75%')).toBeOnTheScreen();
        expect(chart.getByText('Bilal Osman')).toBeOnTheScreen();
    });

    test('a column header sorts from high to low, and then from low to high', async () => {
        await renderScreen();
        await pressControl('radio', 'Pupils');
        await pressControl('button', 'Sort by Rate');
        expect(listRowTitles()).toEqual(['Maryam Khan', 'Yusuf Ali', 'Bilal Osman']);
        await pressControl('button', 'Sort by Rate, now descending');
        expect(listRowTitles()).toEqual(['Bilal Osman', 'Yusuf Ali', 'Maryam Khan']);
    });

    test('task completion tells 0% apart from no tasks', async () => {
        await renderScreen();
        await pressControl('radio', 'Tasks');
        expect(listRowLabels()).toEqual([
            'Bilal Osman, Set 2, Done 0, Rate 0%',
            'Maryam Khan, Set 2, Done 1, Rate 50%',
            'Yusuf Ali, Set 0, Done 0, Rate –',
        ]);
    });

    test('submitted work is counted beside approved work', async () => {
        const assignment = { id: 'task-a_bilal', classId: 'class-a', day: '2027-01-05', status: 'submitted' };
        await renderScreen({ records: { assignments: [assignment] } });
        await pressControl('radio', 'Tasks');
        expect(screen.getByText('1 of 4 approved · 1 submitted')).toBeOnTheScreen();
    });

    test('an administrator sees classes side by side', async () => {
        await renderScreen({ userId: 'admin' });
        await pressControl('radio', 'Classes');
        expect(listRowLabels()).toEqual([
            'Hifz 2, 3 pupils, Late 1, Absent 5, Rate 58%',
            'Qaida 1, 1 pupil, Late 0, Absent 0, Rate 100%',
        ]);
    });

    test('a teacher is offered their own classes only', async () => {
        await renderScreen();
        await pressControl('button', 'Class: Hifz 2');
        expect(screen.getByRole('radio', { name: 'Hifz 2' })).toBeOnTheScreen();
        expect(screen.queryByText('Qaida 1')).toBeNull();
    });

    test('a preset changes the period', async () => {
        await renderScreen();
        await pressControl('button', 'Period: Last 30 days');
        await pressControl('radio', 'Last month');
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
        expect(screen.getByText('Choose a longer period or another class.')).toBeOnTheScreen();
    });

    test('the register grid goes to the share sheet', async () => {
        const { files } = await renderScreen();
        await pressControl('button', 'Export');
        await pressControl('button', /^Register grid/);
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
        expect(screen.getByText('That no longer exists.')).toBeOnTheScreen();
    });

    test('leads to a PDF for the whole class', async () => {
        const printer = { sharePdf: jest.fn(async () => {}) };
        await renderScreen({ path, services: { printer } });
        await pressControl('button', 'Report for parents');
        await pressControl('button', 'Reports for: Maryam Khan');
        await pressControl('radio', 'Everyone in Hifz 2');
        await pressControl('button', 'Share as PDF');
        const [{ fileName, html }] = printer.sharePdf.mock.lastCall;
        expect(fileName).toBe('Report-for-Hifz-2-2027-01-07.pdf');
        expect(html.match(/<article>/g)).toHaveLength(3);
    });
});

describe('the full export', () => {
    const outputFile = { writeBytes: jest.fn(), share: jest.fn(), discard: jest.fn() };
    const renderExport = () => renderScreen({ userId: 'admin', path: 'reports/export' });

    beforeEach(() => {
        Object.values(outputFile).forEach((method) => method.mockClear());
        createOutputFile.mockReturnValue(outputFile);
    });

    test('shares an archive of the records', async () => {
        await renderExport();
        await pressControl('button', 'Start export');
        const archive = unzipSync(
            Uint8Array.from(outputFile.writeBytes.mock.calls.flatMap(([bytes]) => [...bytes])),
        );
        expect(strFromU8(archive['students.csv'])).toContain('Maryam Khan');
        expect(outputFile.share).toHaveBeenCalledTimes(1);
        expect(screen.getByText('Export finished')).toBeOnTheScreen();
    });

    test('a failed read shows the error and shares no partial file', async () => {
        const { backend } = await renderExport();
        jest.spyOn(backend, 'fetch').mockRejectedValue({ code: 'unavailable' });
        await pressControl('button', 'Start export');
        expect(screen.getByText(/^Rehal couldn’t connect/)).toBeOnTheScreen();
        expect(outputFile.discard).toHaveBeenCalledTimes(1);
        expect(outputFile.share).not.toHaveBeenCalled();
    });

    test('Cancel stops reading and shares nothing', async () => {
        const { backend } = await renderExport();
        let resolvePage;
        jest.spyOn(backend, 'fetch').mockReturnValue(new Promise((resolve) => (resolvePage = resolve)));
        await pressControl('button', 'Start export');
        await pressControl('button', 'Cancel');
        resolvePage([{ id: 'class-a', name: 'Hifz 2', createdAt: NOW }]);
        await flushUpdates();
        expect(backend.fetch).toHaveBeenCalledTimes(1);
        expect(outputFile.share).not.toHaveBeenCalled();
    });
});
