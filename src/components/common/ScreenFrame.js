import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabContext } from '../../context/TabContext';
import { LAYOUT, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import Column from './Column';
import { SCROLL_REGION_PROPS } from './keyboardProps';

/** The page column: clear of system bars and the keyboard, with `footer` always in view. */
export default function ScreenFrame({
    header,
    footer,
    isScrollable = true,
    isCentered = false,
    maxWidth = LAYOUT.columnWidth,
    children,
}) {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const isInTab = useContext(TabContext);
    const insetStyle = {
        paddingTop: insets.top,
        paddingBottom: isInTab ? 0 : insets.bottom,
        paddingHorizontal: Math.max(insets.left, insets.right),
    };
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <View role="main" style={[styles.column, insetStyle, { maxWidth }]}>
                {header}
                {isScrollable ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[styles.content, isCentered && styles.centered]}
                        {...SCROLL_REGION_PROPS}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <Column isFlexible>{children}</Column>
                )}
                {footer ? (
                    <Column gap="sm" style={styles.footer}>
                        {footer}
                    </Column>
                ) : null}
            </View>
        </KeyboardAvoidingView>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        page: { flex: 1, backgroundColor: colors.page },
        column: { flex: 1, width: '100%', alignSelf: 'center' },
        content: {
            flexGrow: 1,
            gap: SPACING.md,
            paddingHorizontal: SPACING.gutter,
            paddingBottom: SPACING.xl,
        },
        centered: { justifyContent: 'center', paddingTop: SPACING.md },
        footer: {
            width: '100%',
            maxWidth: LAYOUT.columnWidth,
            alignSelf: 'center',
            paddingHorizontal: SPACING.gutter,
            paddingTop: SPACING.sm,
            paddingBottom: SPACING.lg,
        },
    });
