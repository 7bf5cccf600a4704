import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { createOutputFile } from '../services/outputFile';
import { toFileName } from '../utils/csv';
import { useAction } from './useAction';
import { useToday } from './useClock';
import { createReader } from './useFetchedData';

/** The full export as a useAction action, with its `progress`. Unmounting cancels it. */
export function useRecordsExport() {
    const { backend } = useServices();
    const { institution } = useViewer();
    const today = useToday();
    const [progress, setProgress] = useState(null);
    const controllerRef = useRef(null);
    useEffect(() => () => controllerRef.current?.abort(), []);

    async function writeArchive(file, signal) {
        // Loaded on demand, which keeps the ZIP library out of start-up.
        const { exportRecords } = await import('../utils/reports/recordsExport');
        const reader = createReader(backend, institution.id);
        await exportRecords({
            reader,
            institution,
            writeBytes: file.writeBytes,
            onProgress: setProgress,
            signal,
        });
    }

    async function exportAndShare() {
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        setProgress(null);
        const fileName = `${toFileName(`${institution.name} ${today}`)}.zip`;
        const file = createOutputFile({ fileName, mimeType: 'application/zip' });
        try {
            await writeArchive(file, signal);
        } catch (error) {
            file.discard();
            throw error;
        }
        if (signal.aborted) {
            file.discard();
            setProgress(null);
        } else {
            await file.share();
        }
    }

    return { ...useAction(exportAndShare), progress, cancel: () => controllerRef.current?.abort() };
}
