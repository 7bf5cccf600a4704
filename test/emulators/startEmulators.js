import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startBackgroundProcess } from './backgroundProcess.js';
import { PROJECT_ID } from './ports.js';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** What the Admin SDK needs in order to reach the emulators and nothing else. */
export function getEmulatorEnvironment(ports) {
    return {
        GCLOUD_PROJECT: PROJECT_ID,
        FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
        FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
        FIREBASE_EMULATOR_HUB: `127.0.0.1:${ports.hub}`,
        METADATA_SERVER_DETECTION: 'none',
    };
}

function buildConfig({ ports, host, configDirectory }) {
    const onLoopback = (port) => ({ host: '127.0.0.1', port });
    return {
        // The CLI refuses a relative rules path outside the config's directory, and an absolute source path.
        firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
        functions: {
            source: path.relative(configDirectory, path.join(ROOT_DIRECTORY, 'functions')),
            runtime: 'nodejs22',
        },
        emulators: {
            auth: { host, port: ports.auth },
            firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
            functions: { host, port: ports.functions },
            hub: onLoopback(ports.hub),
            logging: onLoopback(ports.logging),
            eventarc: onLoopback(ports.eventarc),
            tasks: onLoopback(ports.tasks),
            ui: { enabled: false },
            // Each rules or functions test file uses a project of its own.
            singleProjectMode: false,
        },
    };
}

function listDataArguments(dataDirectory) {
    if (!dataDirectory) return [];
    return [
        '--export-on-exit',
        dataDirectory,
        ...(existsSync(dataDirectory) ? ['--import', dataDirectory] : []),
    ];
}

/** Returns a background process. With `dataDirectory`, data is loaded from it and saved to it on stop. */
export function startEmulators({
    ports,
    emulatorNames = 'auth,firestore,functions',
    host = '127.0.0.1',
    dataDirectory,
}) {
    const configDirectory = path.join(ROOT_DIRECTORY, '.cache', `emulators-${ports.app}`);
    mkdirSync(configDirectory, { recursive: true });
    writeFileSync(
        path.join(configDirectory, 'firebase.json'),
        JSON.stringify(buildConfig({ ports, host, configDirectory })),
    );

    // The CLI finds its hub through a file in TMPDIR, which two runs of one project would share.
    const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rehal-'));
    process.once('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));

    return startBackgroundProcess({
        name: 'The Firebase emulators',
        command: 'firebase',
        commandArguments: [
            'emulators:start',
            '--only',
            emulatorNames,
            '--project',
            PROJECT_ID,
            ...listDataArguments(dataDirectory),
        ],
        cwd: configDirectory,
        env: {
            TMPDIR: temporaryDirectory,
            METADATA_SERVER_DETECTION: 'none',
            NO_UPDATE_NOTIFIER: '1',
            npm_config_offline: 'true',
            // The default starts a worker for each concurrent call, and 1 would hide races.
            FUNCTIONS_EMULATOR_PARALLEL: '4',
            FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        },
        logPath: path.join(configDirectory, 'emulators.log'),
        readyPattern: /All emulators ready/,
    });
}
