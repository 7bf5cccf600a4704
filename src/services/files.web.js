import { getDocumentAsync } from 'expo-document-picker';
import { assertFileSize } from '../utils/imports/importErrors';
import { copyText } from './clipboard';

const DOWNLOAD_START_TIMEOUT_MS = 60_000;

export async function pickFile() {
    // With base64, the picker would read the whole file before its size is known.
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ file, uri }] = assets;
    URL.revokeObjectURL(uri);
    assertFileSize(file.size);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export async function shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_TIMEOUT_MS);
}

/** A download leaves no copy in the app's storage. */
export async function deleteExportFiles() {}

export async function shareText(text) {
    if (!window.navigator.share) {
        await copyText(text);
        return 'copied';
    }
    try {
        await window.navigator.share({ text });
    } catch (error) {
        if (error.name !== 'AbortError') throw error;
    }
    return 'shared';
}
