import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNotices } from '../../hooks/useNotices';
import { RADIUS, SPACING } from '../../theme/theme';
import { useStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

export default function NoticeBell() {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const navigation = useNavigation();
    const { result, seenAt } = useNotices();
    const count = result.data?.filter((notice) => notice.createdAt > seenAt).length ?? 0;
    return (
        <View>
            <IconButton
                icon={Bell}
                label={count > 0 ? t('notifications.bellLabel', { count }) : t('notifications.title')}
                onPress={() => navigation.navigate('Notices')}
            />
            {count > 0 && (
                <View aria-hidden style={styles.badge}>
                    <AppText variant="pill" isCentered maxFontSizeMultiplier={1.2} style={styles.count}>
                        {count}
                    </AppText>
                </View>
            )}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        badge: {
            position: 'absolute',
            top: -SPACING.xs,
            end: -SPACING.xs,
            minWidth: 20,
            paddingVertical: 2,
            paddingHorizontal: SPACING.xs,
            borderRadius: RADIUS.round,
            backgroundColor: colors.primary,
            pointerEvents: 'none',
        },
        count: { color: colors.onPrimary },
    });
