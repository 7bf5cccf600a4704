import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { getApp } from 'firebase/app';
import { authPersistence } from '../src/services/authPlatform';
import { createServices } from '../src/services/createServices';
import { PROJECT_ID } from '../test/emulators/ports';
import { getOrigin } from './emulatorAddresses';

/** The app's real services, with each Firebase SDK pointed at its emulator. */
export function createEmulatorServices() {
    const settings = {
        firebase: { apiKey: 'emulator-api-key', projectId: PROJECT_ID },
        handoverUrl: `${getOrigin('functions')}/${PROJECT_ID}/us-central1/openApp`,
    };
    const services = createServices(settings, () => import('./signedIn'));
    // With the same options, initializeAuth returns the instance that the app made.
    const auth = initializeAuth(getApp(), { persistence: authPersistence });
    connectAuthEmulator(auth, getOrigin('auth'), { disableWarnings: true });
    return services;
}
