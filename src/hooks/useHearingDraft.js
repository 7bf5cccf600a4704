import { toggleItem } from '@rehal/functions/domain/arrays';
import { useState } from 'react';
import { suggestLesson } from '../utils/memorisation/nextLesson';
import { suggestRevision } from '../utils/memorisation/revision';
import { getVerseKey, listVerseReferences } from '../utils/memorisation/verseReferences';
import { useToday } from './useClock';

function listSuggestedPortions(summary, kind, today) {
    if (kind !== 'sabaq') return suggestRevision(summary, kind, today);
    const lesson = suggestLesson(summary);
    return lesson ? [{ passages: [lesson] }] : [];
}

/** A hearing being entered. Its passages follow the suggestion for its kind until `setPassages` fixes them. */
export function useHearingDraft(summary) {
    const today = useToday();
    const [kind, setKind] = useState('sabaq');
    const [grade, setGrade] = useState('good');
    const [comment, setComment] = useState('');
    const [stumbleKeys, setStumbleKeys] = useState([]);
    const [passagesByKind, setPassagesByKind] = useState({});

    const portions = summary ? listSuggestedPortions(summary, kind, today) : [];
    const passages = passagesByKind[kind] ?? portions[0]?.passages ?? [];
    const references = listVerseReferences(passages);
    const stumbles = references.filter((reference) => stumbleKeys.includes(getVerseKey(reference)));

    return {
        fields: { kind, grade, comment, passages, stumbles },
        portions,
        references,
        stumbleKeys,
        setKind,
        setGrade,
        setComment,
        setPassages: (nextPassages) => setPassagesByKind({ ...passagesByKind, [kind]: nextPassages }),
        toggleStumble: (key) => setStumbleKeys(toggleItem(stumbleKeys, key)),
    };
}
