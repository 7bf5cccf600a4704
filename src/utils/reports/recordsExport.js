// The full export: a ZIP archive with one CSV file for each collection, streamed a page at a time.
import * as queries from '@rehal/functions/domain/reports/queries';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { createRecordEncoder } from './recordEncoder';

const DEFAULT_PAGE_SIZE = 500;

/** Classes and students come first, because later files show their names beside their ids. */
export const EXPORTED_COLLECTIONS = [
    { definition: queries.classPages, idField: 'classId' },
    { definition: queries.studentPages, idField: 'studentId' },
    { definition: queries.membershipPages },
    // Anyone who read the file could join with an unexpired code.
    { definition: queries.invitePages, omittedFields: ['id', 'code'] },
    { definition: queries.sessionPages },
    { definition: queries.attendancePages },
    { definition: queries.markPages },
    { definition: queries.taskPages },
    { definition: queries.assignmentPages },
    { definition: queries.pathPages },
    { definition: queries.pathEnrolmentPages },
    { definition: queries.verseProgressPages },
    { definition: queries.pointsEventPages },
    // These two maps are sums of the other files, and also hold remembrance counts.
    { definition: queries.progressPages, omittedFields: ['totals', 'days'] },
    { definition: queries.badgePages },
    { definition: queries.announcementPages },
    { definition: queries.prayerTimePages },
];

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

async function readPages({ reader, definition, parameters, signal }, handlePage) {
    let startAfter;
    while (!signal.aborted) {
        const records = await reader.query(definition, { ...parameters, startAfter });
        if (records.length > 0) handlePage(records);
        if (records.length < parameters.limit) return;
        startAfter = [records.at(-1).id];
    }
}

/**
 * Passes the archive to `writeBytes` in chunks, and calls `onProgress` with { exportedCount, totalCount }.
 * If `signal` is aborted it stops reading, and the caller must discard the bytes.
 */
export async function exportRecords({
    reader,
    institution,
    writeBytes,
    onProgress,
    signal,
    pageSize = DEFAULT_PAGE_SIZE,
}) {
    const filters = { institutionId: institution.id };
    const counts = await Promise.all(
        EXPORTED_COLLECTIONS.map(({ definition }) => reader.count(definition, filters)),
    );
    const initialCount = counts.reduce((sum, count) => sum + count, 0);
    const namesByIdField = { classId: new Map(), studentId: new Map() };
    const encoderOptions = { timezone: institution.timezone, namesByIdField };
    const archive = createArchive(writeBytes);
    let exportedCount = 0;

    const institutionFile = archive.addFile('institution.csv');
    institutionFile.writeText(createRecordEncoder(encoderOptions)([institution]));
    institutionFile.close();

    for (const { definition, idField, omittedFields } of EXPORTED_COLLECTIONS) {
        const file = archive.addFile(`${definition.collection.replace('/', '')}.csv`);
        const encodeRecords = createRecordEncoder({ ...encoderOptions, omittedFields });
        await readPages(
            { reader, definition, parameters: { ...filters, limit: pageSize }, signal },
            (records) => {
                if (idField) records.forEach(({ id, name }) => namesByIdField[idField].set(id, name));
                file.writeText(encodeRecords(records));
                exportedCount += records.length;
                onProgress({ exportedCount, totalCount: Math.max(initialCount, exportedCount) });
            },
        );
        file.close();
    }
    archive.close();
}
