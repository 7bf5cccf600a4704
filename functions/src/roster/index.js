export { importRoster } from './importRoster.js';
