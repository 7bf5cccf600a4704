// An imported student's id is a hash of their row and a counter. The same row therefore finds its student
// again after a rename, a move or an erasure, and a repeated call creates nobody twice.
import { hashText } from '../hashText.js';

export function buildIdPrefix(keys) {
    return `import-${hashText(keys.join('\n'))}-`;
}

export function getIdPrefix(studentId) {
    return studentId.replace(/\d+$/, '');
}

/** Returns a function that gives the next unused id with a prefix. */
export function createIdAllocator(usedIds) {
    const usedIdSet = new Set(usedIds);
    const countersByPrefix = new Map();
    return function allocateId(idPrefix) {
        let counter = countersByPrefix.get(idPrefix) ?? 0;
        while (usedIdSet.has(`${idPrefix}${counter}`)) counter += 1;
        countersByPrefix.set(idPrefix, counter + 1);
        return `${idPrefix}${counter}`;
    };
}
