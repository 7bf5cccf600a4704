import { createServices } from '../src/services/createServices';
import { PROJECT_ID } from '../test/emulators/ports';
import { getOrigin } from './emulatorAddresses';

/** The app's real services, with each Firebase SDK pointed at its emulator. */
export function createEmulatorServices() {
    const settings = {
        firebase: { apiKey: 'emulator-api-key', projectId: PROJECT_ID },
        handoverUrl: `${getOrigin('functions')}/${PROJECT_ID}/us-central1/openApp`,
    };
    return createServices(settings, {
        importAuthModule: () => import('./auth'),
        importSignedInModule: () => import('./signedIn'),
    });
}
