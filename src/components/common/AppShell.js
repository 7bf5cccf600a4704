import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Appearance, StyleSheet, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { usePreferencesStore } from '../../context/preferencesStore';
import { useAppLanguage } from '../../hooks/useAppLanguage';
import { LANGUAGES } from '../../i18n/languages';
import { THEMES } from '../../theme/theme';
import { useAppFonts } from '../../theme/useAppFonts';
import { ThemeContext } from '../../theme/useTheme';
import DialogHost from './DialogHost';
import ErrorBoundary from './ErrorBoundary';
import ToastHost from './ToastHost';

export default function AppShell({ children }) {
    const { direction } = LANGUAGES[useTranslation().i18n.language];
    const areFontsReady = useAppFonts();
    const isLanguageReady = useAppLanguage();
    const themeMode = usePreferencesStore((state) => state.themeMode);
    const systemScheme = useColorScheme();
    const theme = THEMES[themeMode === 'system' ? systemScheme : themeMode] ?? THEMES.light;

    useEffect(() => {
        // Native pickers, alerts and keyboards follow this. react-native-web has no setColorScheme.
        Appearance.setColorScheme?.(themeMode === 'system' ? 'unspecified' : themeMode);
    }, [themeMode]);

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeContext value={theme}>
                <StatusBar style={theme.isDark ? 'light' : 'dark'} />
                {/* react-native-web resolves start and end styles from `dir`, also inside a Modal. */}
                <View dir={direction} style={[styles.root, { backgroundColor: theme.colors.page }]}>
                    {areFontsReady && isLanguageReady && <ErrorBoundary>{children}</ErrorBoundary>}
                    <ToastHost />
                    <DialogHost />
                </View>
            </ThemeContext>
        </SafeAreaProvider>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
