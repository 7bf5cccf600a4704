/** The first tap selects a verse, the second extends it to a range or clears it, and the third starts again. */
export function selectVerse(selection, verse) {
    if (!selection || selection.fromVerse !== selection.toVerse) return { fromVerse: verse, toVerse: verse };
    if (selection.fromVerse === verse) return null;
    return { fromVerse: Math.min(selection.fromVerse, verse), toVerse: Math.max(selection.fromVerse, verse) };
}
