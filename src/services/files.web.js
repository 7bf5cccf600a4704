import { copyText } from './clipboard';

const DOWNLOAD_START_TIMEOUT_MS = 60_000;

export async function shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_TIMEOUT_MS);
}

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
