// The name in /users/{uid}, which follows a login from one institution to the next.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../context/AccountContext';
import { useAuthStore } from '../context/authStore';
import { useServices } from '../context/ServicesContext';

const getUserSource = (userId) => ({ collection: '/users', id: userId });

/** Fills the form's empty `displayName` with the saved name. */
export function useNamePrefill({ getValues, setValue }) {
    const { backend } = useServices();
    const { userId } = useAccount();
    const { data: user } = useQuery({
        queryKey: [null, 'user'],
        queryFn: () => backend.fetch(getUserSource(userId)),
    });
    const savedName = user?.displayName;
    useEffect(() => {
        if (savedName && !getValues('displayName')) setValue('displayName', savedName);
    }, [savedName, getValues, setValue]);
}

/** Returns saveUserName(displayName). The membership holds the name too, so a failure costs only the prefill. */
export function useSaveUserName() {
    const { backend } = useServices();
    const { userId } = useAccount();
    const email = useAuthStore((state) => state.user?.email);

    async function writeUser(displayName) {
        const source = getUserSource(userId);
        const createdAt = (await backend.fetch(source))?.createdAt ?? backend.serverTime;
        await backend.commit(null, [
            { ...source, operation: 'set', data: { email, displayName, createdAt } },
        ]);
    }

    return (displayName) => writeUser(displayName).catch(console.warn);
}
