import { toLatinDigits, toSearchKey } from '@rehal/functions/domain/text';

/** Splits text into folded words and numbers. The Arabic article and doubled letters are dropped. */
export function listWords(text) {
    const searchKey = toSearchKey(toLatinDigits(text).replace(/([a-z])([A-Z])/g, '$1 $2'));
    const words = searchKey.match(/\d+|[^\d ]+/g) ?? [];
    return words.map((word) => word.replace(/^ال(?=..)/, '').replace(/(\D)\1/g, '$1'));
}

export function isNumber(word) {
    return /^\d+$/.test(word);
}

/** Takes space-separated words by tag, and returns a function from a word of listWords to its tag or null. */
export function createTagger(wordsByTag) {
    const tagsByWord = new Map(
        Object.entries(wordsByTag).flatMap(([tag, words]) => listWords(words).map((word) => [word, tag])),
    );
    return (word) => tagsByWord.get(word) ?? null;
}
