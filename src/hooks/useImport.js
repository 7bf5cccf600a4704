import { useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { ImportError } from '../utils/imports/importErrors';
import { readFileTable, readTextTable } from '../utils/imports/readTable';
import { useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';

function readWithChoices({ read, rows }, choices) {
    try {
        return { reading: read(rows, choices), readingError: null };
    } catch (error) {
        if (!(error instanceof ImportError)) throw error;
        return { reading: null, readingError: error };
    }
}

/**
 * The steps that both imports share: a picked file or pasted text becomes `source`, and is read again
 * whenever the user's `choices` change. `read` is the subject's (rows, choices) => reading.
 */
export function useImport(read) {
    const { files } = useServices();
    const [pastedText, setPastedText] = useState('');
    const [source, setSource] = useState(null);
    const [choices, setChoices] = useState({});
    const allowLeaving = useDiscardGuard(source !== null || pastedText !== '');

    const loading = useAction(async ({ isPasted }) => {
        const file = isPasted ? null : await files.pickFile();
        if (!isPasted && !file) return;
        const rows = isPasted ? readTextTable(pastedText) : await readFileTable(file.bytes);
        setChoices({});
        setSource({ fileName: file?.name ?? null, rows, read });
    });

    const result = useMemo(() => source && readWithChoices(source, choices), [source, choices]);
    return {
        ...result,
        source,
        clearSource: () => setSource(null),
        loading,
        pastedText,
        setPastedText,
        choices,
        setChoice: (name, value) => setChoices((current) => ({ ...current, [name]: value })),
        // Other sheets have other columns, so the earlier choices no longer apply.
        selectSheets: (sheetNames) => setChoices({ sheetNames }),
        allowLeaving,
    };
}
