import { MINUTE_MS } from '@rehal/functions/domain/time';
import { act, screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { useAuthStore } from '../../src/context/authStore';
import { pressButton } from './support/interactions';
import { BASE_RECORDS } from './support/records';
import { advanceTime, flushUpdates, renderApp } from './support/renderApp';

const NETWORK_ERROR = { code: 'functions/unavailable' };

const readPage = ({ collection }) => ({ records: BASE_RECORDS[collection] ?? [], nextCursor: null });

/** Resolves to the file that the export writes. */
async function startExport(readExportPage) {
    const calls = { countExportRecords: () => ({ recordCount: 7 }), readExportPage };
    const { outputFile } = await renderApp({ userId: 'admin', path: 'reports/export', calls });
    await pressButton('Start export');
    await advanceTime(MINUTE_MS);
    return outputFile.createOutputFile.mock.results[0].value;
}

/** A readExportPage whose second page stays pending until `resume` is called. */
function createStalledReader() {
    const reader = { readExportPage: jest.fn(readPage) };
    const stallPage = (input) =>
        new Promise((resolve) => {
            reader.resume = () => resolve(readPage(input));
        });
    reader.readExportPage.mockImplementationOnce(readPage).mockImplementationOnce(stallPage);
    return reader;
}

test('shares an archive of the records', async () => {
    const file = await startExport(readPage);
    const archive = unzipSync(Uint8Array.from(file.writeBytes.mock.calls.flatMap(([bytes]) => [...bytes])));
    expect(strFromU8(archive['students.csv'])).toContain('Maryam Khan');
    expect(file.share).toHaveBeenCalledTimes(1);
});

test('shows its progress', async () => {
    await startExport(createStalledReader().readExportPage);
    expect(screen.getByText('1 of 7 records')).toBeOnTheScreen();
});

test('retries a page that fails once', async () => {
    await startExport(jest.fn(readPage).mockRejectedValueOnce(NETWORK_ERROR));
    expect(screen.getByText('Export finished')).toBeOnTheScreen();
});

test('a page that keeps failing shows the error, and no partial file is shared', async () => {
    const file = await startExport(jest.fn().mockRejectedValue(NETWORK_ERROR));
    expect(screen.getByText(/^Rehal couldn’t connect/)).toBeOnTheScreen();
    expect(file.discard).toHaveBeenCalledTimes(1);
    expect(file.share).not.toHaveBeenCalled();
});

test('Cancel stops reading and shares nothing', async () => {
    const reader = createStalledReader();
    const file = await startExport(reader.readExportPage);
    await pressButton('Cancel');
    reader.resume();
    await advanceTime(MINUTE_MS);
    expect(reader.readExportPage).toHaveBeenCalledTimes(2);
    expect(file.share).not.toHaveBeenCalled();
});

describe('the app’s copies of exported files', () => {
    test('are deleted on sign-out', async () => {
        const { files } = await renderApp({ userId: 'admin', path: 'reports/export' });
        act(() => {
            useAuthStore.setState({ user: null });
            screen.unmount();
        });
        expect(files.deleteExportFiles).toHaveBeenCalledTimes(1);
    });

    test('are deleted on removal', async () => {
        const { backend, files } = await renderApp({ userId: 'admin', path: 'reports/export' });
        const memberships = BASE_RECORDS.memberships.map((membership) => ({
            ...membership,
            status: 'removed',
        }));
        act(() => backend.setRecords('memberships', memberships));
        await flushUpdates();
        expect(files.deleteExportFiles).toHaveBeenCalled();
    });
});
