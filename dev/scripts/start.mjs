// Starts the emulators and Expo. With --lan, phones on the same network can reach them.
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { startBackgroundProcess, waitForStopSignal } from '../../test/emulators/backgroundProcess.js';
import { getPorts } from '../../test/emulators/ports.js';
import { reportFailure, requireEmulatorTools, requireFreePorts } from '../../test/emulators/prerequisites.js';
import {
    getEmulatorEnvironment,
    ROOT_DIRECTORY,
    startEmulators,
} from '../../test/emulators/startEmulators.js';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../scripts/exportApp.mjs';
import { copyPublicFiles } from './lib/publicFiles.mjs';
import { startSampleSchoolServer } from './lib/sampleSchoolServer.mjs';
import { runScheduledFunctions } from './lib/scheduledFunctions.mjs';

const isOnLan = process.argv.includes('--lan');
const host = isOnLan ? '0.0.0.0' : '127.0.0.1';
const ports = getPorts(Number(process.env.REHAL_PORT ?? 8081));

function startExpo() {
    copyPublicFiles();
    return startBackgroundProcess({
        name: 'Expo',
        command: process.execPath,
        commandArguments: [
            EXPO_CLI_PATH,
            'start',
            'dev',
            '--port',
            String(ports.app),
            '--host',
            isOnLan ? 'lan' : 'localhost',
        ],
        cwd: ROOT_DIRECTORY,
        env: EXPO_ENVIRONMENT,
        logPath: path.join(ROOT_DIRECTORY, '.cache', 'expo.log'),
        readyPattern: /Waiting on http/,
    });
}

function printAddresses() {
    console.log(`\nOpen http://localhost:${ports.app}\n`);
    if (isOnLan) {
        const addresses = Object.values(networkInterfaces())
            .flat()
            .filter(({ family, internal }) => family === 'IPv4' && !internal);
        addresses.forEach(({ address }) => console.log(`In Expo Go, enter exp://${address}:${ports.app}`));
    }
    console.log('Logs are in .cache/. Press Ctrl-C to save the data and stop.');
}

async function serveUntilFailure(servers) {
    await Promise.all(servers.map((server) => server.waitUntilReady()));
    startSampleSchoolServer({ host, port: ports.sampleSchool });
    printAddresses();
    await Promise.all([runScheduledFunctions(), ...servers.map((server) => server.rejectOnExit())]);
}

async function main() {
    requireEmulatorTools();
    await requireFreePorts(ports, 'REHAL_PORT');
    Object.assign(process.env, getEmulatorEnvironment(ports));

    console.log('Starting the emulators and Expo…');
    const stopSignal = waitForStopSignal();
    const servers = [
        startEmulators({ ports, host, dataDirectory: path.join(ROOT_DIRECTORY, 'dev', '.data') }),
        startExpo(),
    ];
    try {
        await Promise.race([serveUntilFailure(servers), stopSignal]);
    } finally {
        // After SIGHUP the terminal is gone, and a failed write must not interrupt the export.
        process.stdout.on('error', () => {});
        console.log('\nSaving the data and stopping…');
        await Promise.all(servers.map((server) => server.stop()));
    }
}

await main().catch(reportFailure);
process.exit();
