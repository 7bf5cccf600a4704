import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../test/emulators/startEmulators.js';

/** Expo refuses a public directory outside its project, even through a symbolic link. */
export function copyPublicFiles() {
    const outputDirectory = path.join(ROOT_DIRECTORY, 'dev', 'public');
    rmSync(outputDirectory, { recursive: true, force: true });
    cpSync(path.join(ROOT_DIRECTORY, 'public'), outputDirectory, { recursive: true });
}
