// Builds the dev entry as a minified site, for the browser tests and the benchmarks.
import { exportApp } from '../../scripts/exportApp.mjs';
import { writeServiceWorker } from '../../scripts/writeServiceWorker.mjs';
import { copyPublicFiles } from './lib/publicFiles.mjs';

copyPublicFiles();
exportApp(['dev', '--platform', 'web']);
await writeServiceWorker('dev/dist');
console.log('Exported dev/dist');
