import { shareFile } from './files';

/** Each chunk becomes a Blob, which the browser keeps outside the JavaScript heap. */
export function createOutputFile({ fileName, mimeType }) {
    let chunks = [];
    return {
        writeBytes: (bytes) => chunks.push(new Blob([bytes])),
        share: () => shareFile({ fileName, mimeType, content: new Blob(chunks) }),
        discard() {
            chunks = [];
        },
    };
}
