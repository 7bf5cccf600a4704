import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import LoadingScreen from '../components/common/LoadingScreen';
import NotificationSync from '../components/notifications/NotificationSync';
import { AccountContext } from '../context/AccountContext';
import { useAuthStore } from '../context/authStore';
import { createAccount } from '../context/createAccount';
import { setNotificationUser } from '../context/notificationDelivery';
import { useServices } from '../context/ServicesContext';
import ViewerSwitch from './ViewerSwitch';

export default function SignedInApp({ userId }) {
    const { language } = useTranslation().i18n;
    const services = useServices();
    const [account] = useState(() => createAccount(services, userId));
    const [{ isRestored, error }, setRestoration] = useState({});

    useEffect(() => {
        const stopAccount = account.start();
        account.restore().then(
            () => setRestoration({ isRestored: true }),
            (restoreError) => setRestoration({ error: restoreError }),
        );
        return () => {
            stopAccount();
            const isSignedOut = useAuthStore.getState().user?.userId !== userId;
            if (isSignedOut) {
                account.queryCache.clear();
                setNotificationUser(services, null).catch(console.warn);
            } else {
                account.queryCache.queryClient.clear();
            }
        };
    }, [account, services, userId]);

    if (error) throw error;
    if (!isRestored) return <LoadingScreen />;
    return (
        <AccountContext value={account}>
            {/* Remounting discards memoised text, and replans the notifications in the new language. */}
            <QueryClientProvider key={language} client={account.queryCache.queryClient}>
                <ViewerSwitch />
                <NotificationSync />
            </QueryClientProvider>
        </AccountContext>
    );
}
