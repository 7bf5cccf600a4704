import {
    initializeAuth,
    isSignInWithEmailLink,
    onAuthStateChanged,
    sendSignInLinkToEmail,
    signInWithEmailLink,
    signOut,
} from 'firebase/auth';
import i18n from '../i18n/i18n';
import { authPersistence, getContinueUrl } from './authPlatform';

export function createAuthService(firebaseApp, settings) {
    const auth = initializeAuth(firebaseApp, { persistence: authPersistence });
    return {
        watchUser: (listener) =>
            onAuthStateChanged(auth, (user) => listener(user && { userId: user.uid, email: user.email })),
        sendSignInLink(email) {
            // Selects the language of Firebase's e-mail template.
            auth.languageCode = i18n.language;
            const url = getContinueUrl(settings, i18n.language);
            return sendSignInLinkToEmail(auth, email, { url, handleCodeInApp: true });
        },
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
