import { initializeApp } from 'firebase/app';
import { createAuthService } from './auth';
import * as links from './links';
import * as network from './network';

/**
 * What the sign-in screen needs. `importSignedInModule` resolves to src/signedIn.js, which creates the
 * other services.
 */
export function createServices(settings, importSignedInModule) {
    const firebaseApp = initializeApp(settings.firebase);
    return {
        auth: createAuthService(firebaseApp, settings),
        importSignedInModule,
        links,
        network,
        async loadSignedInServices() {
            const { createSignedInServices } = await importSignedInModule();
            return createSignedInServices(firebaseApp);
        },
    };
}
