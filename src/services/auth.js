import {
    initializeAuth,
    isSignInWithEmailLink,
    onAuthStateChanged,
    sendSignInLinkToEmail,
    signInWithEmailLink,
    signOut,
} from 'firebase/auth';
import { authPersistence, getContinueUrl } from './authPlatform';

export function createAuthService(firebaseApp, settings) {
    const auth = initializeAuth(firebaseApp, { persistence: authPersistence });
    return {
        watchUser: (listener) =>
            onAuthStateChanged(auth, (user) => listener(user && { userId: user.uid, email: user.email })),
        sendSignInLink: (email) =>
            sendSignInLinkToEmail(auth, email, { url: getContinueUrl(settings), handleCodeInApp: true }),
        isSignInLink(url) {
            try {
                return isSignInWithEmailLink(auth, url);
            } catch {
                // The SDK throws a URIError for a stray percent sign.
                return false;
            }
        },
        signInWithLink: (email, url) => signInWithEmailLink(auth, email, url),
        signOut: () => signOut(auth),
    };
}
