import { initializeApp } from 'firebase/app';
import { createLazyAuthService } from './lazyAuth';
import * as links from './links';
import * as network from './network';

/**
 * What the sign-in screen needs. `importAuthModule` resolves to src/services/auth.js, and
 * `importSignedInModule` to src/signedIn.js, which creates the other services.
 */
export function createServices(settings, { importAuthModule, importSignedInModule }) {
    const firebaseApp = initializeApp(settings.firebase);
    const auth = createLazyAuthService(async () => {
        const { createAuthService } = await importAuthModule();
        return createAuthService(firebaseApp, settings);
    });
    return {
        auth,
        importSignedInModule,
        links,
        network,
        async loadSignedInServices() {
            // Until Auth is initialised, Firestore sends its requests without a token and is denied.
            const [signedInModule] = await Promise.all([importSignedInModule(), auth.loadService()]);
            return signedInModule.createSignedInServices(firebaseApp);
        },
    };
}
