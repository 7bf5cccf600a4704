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

/** Serves an exported site, using a file's .gz copy if it has one. Port 0 selects a free port. */
export async function serveDirectory(siteDirectory, port) {
    const server = createServer(sirv(siteDirectory, { single: true, etag: true, gzip: true }));
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return {
        origin: `http://127.0.0.1:${server.address().port}`,
        stopServer() {
            server.close();
            server.closeAllConnections();
        },
    };
}

/** Serves the output of `npm run build:dev`. Resolves to the function that stops the server. */
export async function serveSite() {
    return (await serveDirectory(path.join(ROOT_DIRECTORY, 'dev', 'dist'), ports.app)).stopServer;
}
