import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Every module in a directory, so that a subject joins a table by adding a file. */
export function requireDirectory(...pathSegments) {
    const directory = path.join(...pathSegments);
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.js'))
        .map((fileName) => require(path.join(directory, fileName)));
}
