import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { RADIUS, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import { POINTER_ONLY_PROPS, SCROLL_REGION_PROPS } from './keyboardProps';
import Row from './Row';
import ToastHost from './ToastHost';

/** A bottom sheet, open for as long as it is mounted. Pass `isScrollable={false}` around a CardList. */
export default function Sheet({ title, subtitle, onClose, footer, isScrollable = true, children }) {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const isWide = useIsWide();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[
                    styles.overlay,
                    isWide && styles.wideOverlay,
                    { paddingTop: insets.top + SPACING.xl },
                ]}
            >
                <Pressable
                    aria-hidden
                    onPress={() => onClose()}
                    style={StyleSheet.absoluteFill}
                    {...POINTER_ONLY_PROPS}
                />
                <View
                    onAccessibilityEscape={() => onClose()}
                    style={[
                        styles.sheet,
                        isWide && styles.wideSheet,
                        !isScrollable && styles.tallSheet,
                        { paddingBottom: insets.bottom + SPACING.lg },
                    ]}
                >
                    <Row style={styles.header}>
                        <Column gap="none" isFlexible>
                            <AppText role="heading" aria-level={2} variant="heading">
                                {title}
                            </AppText>
                            {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
                        </Column>
                        <IconButton icon={X} tone="grey" label={t('common.close')} onPress={onClose} />
                    </Row>
                    {isScrollable ? (
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.content}
                            {...SCROLL_REGION_PROPS}
                        >
                            {children}
                        </ScrollView>
                    ) : (
                        children
                    )}
                    {footer ? (
                        <Column gap="sm" style={styles.footer}>
                            {footer}
                        </Column>
                    ) : null}
                </View>
            </KeyboardAvoidingView>
            <ToastHost />
        </Modal>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        overlay: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'flex-end',
            backgroundColor: colors.overlay,
        },
        wideOverlay: { justifyContent: 'center' },
        sheet: {
            width: '100%',
            maxWidth: 520,
            flexShrink: 1,
            borderTopStartRadius: RADIUS.sheet,
            borderTopEndRadius: RADIUS.sheet,
            backgroundColor: colors.page,
        },
        wideSheet: { marginBottom: SPACING.xl, borderRadius: RADIUS.sheet },
        tallSheet: { height: 640 },
        header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
        content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs, gap: SPACING.md },
        footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
    });
