// Builds the browser app into dist/, as static files.
import { exportApp } from './exportApp.mjs';
import { writeServiceWorker } from './writeServiceWorker.mjs';

// Metro's cache would keep the EXPO_PUBLIC_ values of an earlier build.
exportApp(['--platform', 'web', '--clear']);
await writeServiceWorker('dist');
console.log('Exported dist');
