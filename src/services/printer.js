import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { prepareExportFile } from './files';

// In points. expo-print applies `margins` on iOS, and the stylesheet's @page margin on Android.
const MARGIN = 34;
const A4_PAGE = {
    width: 595,
    height: 842,
    // eslint-disable-next-line no-restricted-syntax -- These are expo-print's option names, not styles.
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
};

export async function printHtml(html) {
    try {
        await printAsync({ html, ...A4_PAGE });
    } catch (error) {
        // iOS rejects when the user closes the print dialog.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
}

/** Phones only: a browser saves a PDF from its print dialog. */
export async function sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const namedFile = prepareExportFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
