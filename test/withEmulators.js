// Usage: node test/withEmulators.js <emulator,names> <command> [arguments…]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitForStopSignal } from './emulators/backgroundProcess.js';
import { getTestPorts } from './emulators/ports.js';
import { reportFailure, requireEmulatorTools, requireFreePorts } from './emulators/prerequisites.js';
import { getEmulatorEnvironment, startEmulators } from './emulators/startEmulators.js';

const INTERRUPTED_EXIT_CODE = 130;

const [emulatorNames, command, ...commandArguments] = process.argv.slice(2);
const ports = getTestPorts();

async function runCommand(emulators, signal) {
    await emulators.waitUntilReady();
    const env = { ...process.env, ...getEmulatorEnvironment(ports) };
    const [exitCode] = await once(
        spawn(command, commandArguments, { env, signal, stdio: 'inherit' }),
        'exit',
    );
    return exitCode ?? 1;
}

async function main() {
    requireEmulatorTools();
    await requireFreePorts(ports, 'REHAL_TEST_PORT');
    const interrupted = waitForStopSignal().then(() => INTERRUPTED_EXIT_CODE);
    const emulators = startEmulators({ ports, emulatorNames });
    const controller = new AbortController();
    try {
        process.exitCode = await Promise.race([runCommand(emulators, controller.signal), interrupted]);
    } finally {
        controller.abort();
        await emulators.stop();
    }
}

main().catch(reportFailure);
