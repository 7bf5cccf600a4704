// An imported student's id is a hash of their row and a counter. The same row therefore finds its student
// again after a rename, a move or an erasure, and a repeated call creates nobody twice.
const FNV_OFFSET_BASIS = 0xcbf29ce484222325n;
const FNV_PRIME = 0x100000001b3n;

/** 64-bit FNV-1a. Phones offer SHA-256 only as one asynchronous native call for each row. */
function hashText(text) {
    let hash = FNV_OFFSET_BASIS;
    for (const character of text)
        hash = BigInt.asUintN(64, (hash ^ BigInt(character.codePointAt(0))) * FNV_PRIME);
    return hash.toString(36);
}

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
