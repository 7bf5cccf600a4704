import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs `expo export`, whose output is shown only if it fails. */
export function exportApp(exportArguments, env = {}) {
    const { status, stdout, stderr } = spawnSync(
        process.execPath,
        [EXPO_CLI_PATH, 'export', ...exportArguments],
        {
            cwd: ROOT_DIRECTORY,
            env: { ...process.env, ...EXPO_ENVIRONMENT, ...env },
            encoding: 'utf8',
        },
    );
    if (status !== 0)
        throw new Error(
            `expo export ${exportArguments.join(' ')} exited with ${status}:\n${stdout}${stderr}`,
        );
}
