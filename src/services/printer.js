import { printAsync } from 'expo-print';

export async function printHtml(html) {
    try {
        await printAsync({ html });
    } catch (error) {
        // iOS rejects when the user closes the print dialog.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
}
