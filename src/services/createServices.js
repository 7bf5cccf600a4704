import { initializeApp } from 'firebase/app';
import { createAuthService } from './auth';
import * as links from './links';
import * as network from './network';

/** What the sign-in screen needs. The other services load with the signed-in part of the app. */
export function createServices(settings) {
    const firebaseApp = initializeApp(settings.firebase);
    return {
        auth: createAuthService(firebaseApp, settings),
        links,
        network,
        async loadSignedInServices() {
            const { createSignedInServices } = await import('./createSignedInServices');
            return createSignedInServices(firebaseApp);
        },
    };
}
