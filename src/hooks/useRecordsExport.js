import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { toFileName } from '../utils/csv';
import { exportRecords } from '../utils/reports/recordsExport';
import { useAction } from './useAction';
import { useToday } from './useClock';

const CALL_RETRY_COUNT = 3;

/** The full export as a useAction action, with its `progress`. Unmounting cancels it. */
export function useRecordsExport() {
    const { backend, outputFile } = useServices();
    const { institution } = useViewer();
    const queryClient = useQueryClient();
    const today = useToday();
    const [progress, setProgress] = useState(null);
    const controllerRef = useRef(null);
    useEffect(() => () => controllerRef.current?.abort(), []);

    // A large export makes hundreds of calls, so a failed one is retried with react-query's backoff.
    const callServer = (name, input) =>
        queryClient.fetchQuery({
            queryKey: [institution.id, name, input],
            queryFn: () => backend.call(name, { institutionId: institution.id, ...input }),
            retry: CALL_RETRY_COUNT,
            networkMode: 'always',
            gcTime: 0,
        });

    async function writeArchive(file, signal) {
        await exportRecords({
            callServer,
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
        const file = outputFile.createOutputFile({ fileName, mimeType: 'application/zip' });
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
