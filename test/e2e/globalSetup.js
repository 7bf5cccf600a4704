export { serveSite as default } from '../support/browser/site.js';
