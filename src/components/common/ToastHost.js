import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { hideToast, useFeedbackStore } from '../../context/feedbackStore';
import { LAYOUT, RADIUS, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import AppText from './AppText';
import Touchable from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

// Above the tab bar or a screen's footer button.
const BOTTOM_OFFSET = 84;

// A sheet covers the app's own host, so each sheet mounts another, and only the newest one draws.
const useHostStore = create(() => ({ hostIds: [] }));

function useIsTopHost() {
    const hostId = useId();
    useEffect(() => {
        useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
        return () =>
            useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    }, [hostId]);
    return useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
}

export default function ToastHost() {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const isTopHost = useIsTopHost();
    const toast = useFeedbackStore((state) => (isTopHost ? state.toast : null));

    useEffect(() => {
        if (!toast) return undefined;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(
            hideToast,
            toast.onAction || toast.tone ? LONG_DURATION_MS : SHORT_DURATION_MS,
        );
        return () => clearTimeout(timer);
    }, [toast]);

    if (!toast) return null;

    function runAction() {
        hideToast();
        toast.onAction();
    }

    return (
        <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
            <View role="alert" style={[styles.toast, toast.tone === 'red' && styles.errorToast]}>
                <AppText style={[styles.text, styles.message]}>{toast.message}</AppText>
                {toast.onAction && (
                    <Touchable onPress={runAction} style={styles.action}>
                        <AppText variant="label" style={styles.text}>
                            {toast.actionLabel}
                        </AppText>
                    </Touchable>
                )}
            </View>
        </View>
    );
}

const createStyles = ({ colors, tones }) =>
    StyleSheet.create({
        container: {
            position: 'absolute',
            start: SPACING.gutter,
            end: SPACING.gutter,
            alignItems: 'center',
            pointerEvents: 'box-none',
        },
        toast: {
            maxWidth: 480,
            flexDirection: 'row',
            alignItems: 'center',
            borderRadius: RADIUS.control,
            backgroundColor: colors.text,
        },
        errorToast: { backgroundColor: tones.red.text },
        text: { color: colors.page },
        message: { flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
        action: { minHeight: LAYOUT.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.lg },
    });
