import { defineTask } from '../services/backgroundTask';
import { syncInBackground } from './syncInBackground';

/** Call this at the entry module's top level, with the result of createServices. */
export function defineBackgroundSync(services) {
    defineTask(async () => syncInBackground({ ...services, ...(await services.loadSignedInServices()) }));
}
