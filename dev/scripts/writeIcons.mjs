// Renders the app's icons from assets/mark.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../../test/emulators/prerequisites.js';

const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../../assets');

const ICONS = [
    // iOS rounds the corners itself, and Android masks all but the middle two thirds.
    { fileName: 'icon.png', size: 1024, stylesheet: '#background { rx: 0 }' },
    {
        fileName: 'adaptive-icon.png',
        size: 1024,
        stylesheet: '#background { display: none } svg { scale: 0.68 }',
    },
    {
        fileName: 'notification-icon.png',
        size: 96,
        stylesheet:
            '#background { display: none } #stand { filter: brightness(0) invert(1); scale: 1.4; transform-origin: center }',
    },
    { fileName: 'splash-icon.png', size: 512 },
    { fileName: 'mark.png', size: 216 },
    { fileName: 'favicon.png', size: 48 },
    { fileName: '../public/icon-192.png', size: 192 },
    { fileName: '../public/icon-512.png', size: 512, stylesheet: '#background { rx: 0 }' },
];

const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
for (const { fileName, size, stylesheet = '' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${stylesheet}</style>${markSvg}`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();
