import { createContext, useContext } from 'react';
import { THEMES } from './theme';

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
    return useContext(ThemeContext);
}

const stylesByTheme = new Map(Object.values(THEMES).map((theme) => [theme, new WeakMap()]));

/** Calls `createStyles` once for each theme, however many components use it. */
export function useStyles(createStyles) {
    const theme = useTheme();
    const cache = stylesByTheme.get(theme);
    if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
    return cache.get(createStyles);
}
