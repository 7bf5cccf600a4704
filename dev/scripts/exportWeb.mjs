// Builds the dev entry as a minified site, for the browser tests and the benchmarks.
import { exportSite } from '../../scripts/exportSite.mjs';
import { copyPublicFiles } from './lib/publicFiles.mjs';

copyPublicFiles();
await exportSite('dev/dist', ['dev']);
console.log('Exported dev/dist');
