// Builds the dev entry as a minified site, for the browser tests and the benchmarks.
import { exportApp } from '../../test/support/expoCli.js';
import { copyPublicFiles } from './lib/publicFiles.mjs';

copyPublicFiles();
exportApp(['dev', '--platform', 'web']);
console.log('Exported dev/dist');
