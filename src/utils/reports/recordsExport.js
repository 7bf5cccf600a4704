// The full export: a ZIP archive with one CSV file for each collection, streamed a page at a time.
import { EXPORTED_COLLECTIONS } from '@rehal/functions/domain/reports/exportedCollections';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { createRecordEncoder } from './recordEncoder';

function createArchive(writeBytes) {
    const zip = new Zip((error, bytes) => {
        if (error) throw error;
        writeBytes(bytes);
    });
    return {
        addFile(fileName) {
            const stream = new ZipDeflate(fileName);
            zip.add(stream);
            return {
                writeText: (text) => stream.push(strToU8(text)),
                close: () => stream.push(new Uint8Array(), true),
            };
        },
        close: () => zip.end(),
    };
}

async function readPages({ callServer, collection, signal }, handlePage) {
    let cursor = null;
    while (!signal.aborted) {
        const { records, nextCursor } = await callServer('readExportPage', { collection, cursor });
        if (records.length > 0) handlePage(records);
        if (nextCursor === null) return;
        cursor = nextCursor;
    }
}

/**
 * Passes the archive to `writeBytes` in chunks, and calls `onProgress` with { exportedCount, totalCount }.
 * `callServer` takes a callable's name and input. If `signal` is aborted, the caller must discard the bytes.
 */
export async function exportRecords({ callServer, institution, writeBytes, onProgress, signal }) {
    const { recordCount } = await callServer('countExportRecords', {});
    const namesByCollection = { classes: new Map(), students: new Map() };
    const encoderOptions = { timezone: institution.timezone, namesByCollection };
    const archive = createArchive(writeBytes);
    let exportedCount = 0;

    const institutionFile = archive.addFile('institution.csv');
    institutionFile.writeText(createRecordEncoder(encoderOptions)([institution]));
    institutionFile.close();

    for (const collection of Object.keys(EXPORTED_COLLECTIONS)) {
        const file = archive.addFile(`${collection}.csv`);
        const encodeRecords = createRecordEncoder(encoderOptions);
        await readPages({ callServer, collection, signal }, (records) => {
            records.forEach(({ id, name }) => namesByCollection[collection]?.set(id, name));
            file.writeText(encodeRecords(records));
            exportedCount += records.length;
            onProgress({ exportedCount, totalCount: Math.max(recordCount, exportedCount) });
        });
        file.close();
    }
    archive.close();
}
