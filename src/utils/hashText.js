const FNV_OFFSET_BASIS = 0xcbf29ce484222325n;
const FNV_PRIME = 0x100000001b3n;

/** 64-bit FNV-1a, which is not cryptographic. Phones offer SHA-256 only as an asynchronous native call. */
export function hashText(text) {
    let hash = FNV_OFFSET_BASIS;
    for (const character of text)
        hash = BigInt.asUintN(64, (hash ^ BigInt(character.codePointAt(0))) * FNV_PRIME);
    return hash.toString(36);
}
