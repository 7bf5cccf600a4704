import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { getTestPorts } from '../../emulators/ports.js';
import { findChromium } from '../../emulators/prerequisites.js';
import { ROOT_DIRECTORY } from '../../emulators/startEmulators.js';

const ports = getTestPorts();

export const APP_ORIGIN = `http://127.0.0.1:${ports.app}`;
export const AUTH_ORIGIN = `http://127.0.0.1:${ports.auth}`;

export function getLaunchOptions() {
    return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}

/** Serves the output of `npm run build:dev`. Resolves to the function that stops the server. */
export async function serveSite() {
    const server = createServer(sirv(path.join(ROOT_DIRECTORY, 'dev', 'dist'), { single: true, etag: true }));
    await once(server.listen(ports.app, '127.0.0.1'), 'listening');
    return () => {
        server.close();
        server.closeAllConnections();
    };
}
