import { useEffect, useEffectEvent, useState } from 'react';
import { setPendingEmail, useAuthStore } from '../context/authStore';
import { useServices } from '../context/ServicesContext';
import { createAppError } from '../utils/describeError';
import { useAction } from './useAction';

const SIGN_IN_URL_PATTERN = /oobCode|mode=signIn|apiKey=|\/\/sign-in/;

/** `step` is 'email' (ask for an address), 'sent' (wait for the link) or 'confirm' (a link needs its address). */
export function useSignIn() {
    const { auth, links } = useServices();
    const pendingEmail = useAuthStore((state) => state.pendingEmail);
    const [unconfirmedLink, setUnconfirmedLink] = useState(null);
    const action = useAction((operation) => operation());

    async function sendLink(email) {
        await auth.sendSignInLink(email);
        setUnconfirmedLink(null);
        setPendingEmail(email);
    }

    /** Resolves to false if the link was sent to another address. */
    async function completeSignIn(email, link) {
        if (!(await auth.isSignInLink(link))) {
            setUnconfirmedLink(null);
            throw createAppError('link is not a sign-in link', 'auth.errors.linkGarbled');
        }
        try {
            await auth.signInWithLink(email, link);
            return true;
        } catch (error) {
            if (error.code === 'auth/invalid-email') return false;
            setUnconfirmedLink(null);
            setPendingEmail(email);
            throw error;
        }
    }

    async function openLink(link) {
        if (!pendingEmail || !(await completeSignIn(pendingEmail, link))) setUnconfirmedLink(link);
    }

    async function confirmEmail(email) {
        if (!(await completeSignIn(email, unconfirmedLink))) {
            throw createAppError('email does not match the link', 'auth.errors.emailMismatch');
        }
    }

    const handleUrl = useEffectEvent((url) => {
        if (!SIGN_IN_URL_PATTERN.test(url)) return;
        links.clearLaunchUrl();
        action.run(() => openLink(url));
    });
    useEffect(() => links.watchUrls((url) => handleUrl(url)), [links]);

    const stepWithoutLink = pendingEmail ? 'sent' : 'email';
    return {
        step: unconfirmedLink ? 'confirm' : stepWithoutLink,
        pendingEmail,
        isPending: action.isPending,
        error: action.error,
        sendLink: (email) => action.run(() => sendLink(email)),
        openLink: (link) => action.run(() => openLink(link)),
        confirmEmail: (email) => action.run(() => confirmEmail(email)),
        restart() {
            action.clearError();
            setUnconfirmedLink(null);
            setPendingEmail(null);
        },
    };
}
