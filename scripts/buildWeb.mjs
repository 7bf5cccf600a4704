// Builds the browser app into dist/, as static files.
import { exportSite } from './exportSite.mjs';

// Metro's cache would keep the EXPO_PUBLIC_ values of an earlier build.
await exportSite('dist', ['--clear']);
console.log('Exported dist');
