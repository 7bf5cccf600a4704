import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { assertFileSize } from '../utils/imports/importErrors';

/** Resolves to { name, bytes }, or null if cancelled. Any type is offered: Android gives CSV several. */
export async function pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const cachedFile = new File(assets[0].uri);
    try {
        assertFileSize(cachedFile.size);
        return { name: assets[0].name, bytes: await cachedFile.bytes() };
    } finally {
        // A roster holds children's details, which must not outlive a sign-out in the cache.
        cachedFile.delete();
    }
}

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** A path for a file to share. The receiving app may read it after the share sheet closes, so it is kept. */
export function prepareExportFile(fileName) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });
    return new File(directory, fileName);
}

export async function deleteExportFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
}

/** `content` is a string or a Uint8Array. */
export async function shareFile({ fileName, mimeType, content }) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
}

/** Resolves to 'shared', or to 'copied' where there is no share sheet. */
export async function shareText(text) {
    await Share.share({ message: text });
    return 'shared';
}
