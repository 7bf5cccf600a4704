import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from './prerequisites.js';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;
const LOG_TAIL_LINE_COUNT = 15;

/**
 * Runs a server in its own process group, with its output in `logPath`. Ctrl-C then reaches only the
 * parent, which stops it once: the Firebase CLI takes a second SIGINT as an order to skip its clean-up.
 */
export function startBackgroundProcess({ name, command, commandArguments, cwd, env, logPath, readyPattern }) {
    const logFile = openSync(logPath, 'w');
    const child = spawn(command, commandArguments, {
        cwd,
        env: { ...process.env, ...env },
        detached: true,
        stdio: ['ignore', logFile, logFile],
    });
    const exited = once(child, 'exit');
    const hasExited = () => child.exitCode !== null || child.signalCode !== null;
    const readLog = () => readFileSync(logPath, 'utf8');

    function createFailure(summary) {
        const logTail = readLog().trim().split('\n').slice(-LOG_TAIL_LINE_COUNT).join('\n');
        return new SetupError(`${name} ${summary}. The end of ${logPath}:\n${logTail}`);
    }

    function signalGroup(signal) {
        try {
            process.kill(-child.pid, signal);
        } catch (error) {
            if (error.code !== 'ESRCH') throw error;
        }
    }

    return {
        async waitUntilReady() {
            const deadline = Date.now() + START_TIMEOUT_MS;
            while (!readyPattern.test(readLog())) {
                if (hasExited() || Date.now() > deadline) throw createFailure('did not start');
                await sleep(POLL_INTERVAL_MS);
            }
        },

        async rejectOnExit() {
            await exited;
            throw createFailure('stopped');
        },

        async stop() {
            child.kill('SIGINT');
            await Promise.race([exited, sleep(STOP_TIMEOUT_MS, null, { ref: false })]);
            signalGroup('SIGKILL');
        },
    };
}

/** Resolves on Ctrl-C or a closed terminal. Later signals are ignored, so that the clean-up completes. */
export function waitForStopSignal() {
    return new Promise((resolve) =>
        ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve)),
    );
}
