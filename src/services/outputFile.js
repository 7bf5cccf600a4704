import { shareAsync } from 'expo-sharing';
import { prepareExportFile } from './files';

/** A file that is written in chunks and then shared, for content too large to hold in memory. */
export function createOutputFile({ fileName, mimeType }) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    const handle = file.open();
    return {
        writeBytes: (bytes) => handle.writeBytes(bytes),
        async share() {
            handle.close();
            await shareAsync(file.uri, { mimeType });
        },
        discard() {
            handle.close();
            file.delete();
        },
    };
}
