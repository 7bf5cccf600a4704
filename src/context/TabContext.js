import { createContext } from 'react';

/** True inside a tab, where a screen has a large title, no back button and the tab bar below it. */
export const TabContext = createContext(false);
