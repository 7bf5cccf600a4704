import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';

/** A problem with the machine. Its message is the whole report, with no stack trace. */
export class SetupError extends Error {}

export function reportFailure(error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
}

export function requireEmulatorTools() {
    if (!which.sync('firebase', { nothrow: true })) {
        throw new SetupError(
            'The Firebase CLI is not on PATH. Install it with "npm install -g firebase-tools@14".',
        );
    }
    // macOS has a `java` on PATH even when no runtime is installed.
    if (spawnSync('java', ['-version']).status !== 0) {
        throw new SetupError('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
    }
}

export function findChromium() {
    const names = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'].filter(
        Boolean,
    );
    const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!path)
        throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    return path;
}

function isPortFree(port) {
    return new Promise((resolve) => {
        const server = createServer();
        server.once('error', () => resolve(false));
        server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
    });
}

export async function requireFreePorts(ports, settingName) {
    for (const port of Object.values(ports)) {
        if (!(await isPortFree(port))) {
            throw new SetupError(
                `Port ${port} is in use. Stop what is using it, or set ${settingName} to the first of 10 free ports.`,
            );
        }
    }
}
