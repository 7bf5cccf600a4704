import { createAppError } from '../utils/describeError';

/**
 * The service of auth.js, loaded on first use so that the sign-in form does not wait for Firebase Auth.
 * `createService` resolves to that service. After a failed download, the next call tries again.
 */
export function createLazyAuthService(createService) {
    let loadAttempt = null;
    let resolveService;
    const loadedService = new Promise((resolve) => {
        resolveService = resolve;
    });

    async function loadService() {
        loadAttempt ??= createService().then(resolveService);
        try {
            await loadAttempt;
        } catch (error) {
            loadAttempt = null;
            throw createAppError(`Cannot load Firebase Auth: ${error.message}`, 'errors.network');
        }
        return loadedService;
    }

    return {
        loadService,
        watchUser(listener) {
            loadService().catch(console.warn);
            const subscription = loadedService.then((service) => service.watchUser(listener));
            return () => subscription.then((unsubscribe) => unsubscribe());
        },
        sendSignInLink: async (email) => (await loadService()).sendSignInLink(email),
        isSignInLink: async (url) => (await loadService()).isSignInLink(url),
        signInWithLink: async (email, url) => (await loadService()).signInWithLink(email, url),
        signOut: async () => (await loadService()).signOut(),
    };
}
