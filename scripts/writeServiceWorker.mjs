import path from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 16 * 1024 * 1024;

/** Adds the worker that lets an exported site open with no network. A new version starts once its tabs close. */
export async function writeServiceWorker(siteDirectory) {
    const { warnings } = await generateSW({
        globDirectory: siteDirectory,
        globPatterns: ['**/*.{html,js,css,ttf,wasm,png,ico,webmanifest}'],
        // Expo puts packages' assets under a directory named node_modules, which the default would skip.
        globIgnores: [],
        maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
        dontCacheBustURLsMatching: /[0-9a-f]{32}/,
        navigateFallback: '/index.html',
        importScripts: ['notificationClick.js'],
        clientsClaim: true,
        inlineWorkboxRuntime: true,
        sourcemap: false,
        swDest: path.join(siteDirectory, 'sw.js'),
    });
    if (warnings.length > 0) throw new Error(`generateSW reported: ${warnings.join('; ')}`);
}
