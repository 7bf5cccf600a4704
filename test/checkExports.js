// Exports the production entry for every platform, and fails if anything meant for development is inside.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { exportApp } from '../scripts/exportApp.mjs';

const OUTPUT_DIRECTORY = '.cache/exports';
const PLATFORMS = ['web', 'ios', 'android'];
const FORBIDDEN_TEXTS = ['demo-rehal', 'emulator-api-key', 'sample-admin', '/oobCodes', 'Maryam Khan'];

// The Hermes compiler has no build for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
exportApp(['--platform', 'all', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArguments]);

for (const platform of PLATFORMS) {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const readFiles = (pattern) =>
        readdirSync(directory)
            .filter((name) => pattern.test(name))
            .map((name) => readFileSync(path.join(directory, name), 'utf8'));
    const sourcePaths = readFiles(/\.map$/).flatMap((text) => JSON.parse(text).sources);
    const bundleText = readFiles(/\.(js|hbc)$/).join('');

    assert.ok(
        sourcePaths.includes('/src/screens/teacher/SessionScreen.js'),
        `The ${platform} source maps do not list the app's screens`,
    );
    assert.deepEqual(
        sourcePaths.filter((sourcePath) =>
            /^\/(dev|test)\/|^\/(src|functions)\/.*__tests__/.test(sourcePath),
        ),
        [],
    );
    assert.deepEqual(
        FORBIDDEN_TEXTS.filter((text) => bundleText.includes(text)),
        [],
    );
    console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or test/`);
}

assert.ok(
    !readFileSync(path.join(OUTPUT_DIRECTORY, 'index.html'), 'utf8').includes('__common'),
    'Two import() targets share a module, which Metro has moved into the first download. See src/signedIn.js.',
);
