import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** The signed-in login's outbox, query cache and listeners. See createAccount. */
export function useAccount() {
    return useContext(AccountContext);
}
