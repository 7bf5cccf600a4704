import { useNavigation } from '@react-navigation/native';
import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useIsOnline } from '../../context/deviceStore';
import { TabContext } from '../../context/TabContext';
import { useHeadingFocus } from '../../hooks/useHeadingFocus';
import { SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import Column from './Column';
import { BackIcon } from './directionalIcons';
import IconButton from './IconButton';
import Row from './Row';

function ScreenHeader({ title, subtitle, action, isUpdating }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const navigation = useNavigation();
    const isInTab = useContext(TabContext);
    const isOnline = useIsOnline();
    const headingRef = useHeadingFocus();
    return (
        <Row style={[styles.header, isInTab && styles.tabHeader]}>
            {!isInTab && <IconButton icon={BackIcon} label={t('common.back')} onPress={navigation.goBack} />}
            <Column gap="none" isFlexible>
                <Row gap="sm">
                    <AppText
                        ref={headingRef}
                        role="heading"
                        aria-level={1}
                        variant={isInTab ? 'title' : 'heading'}
                        numberOfLines={2}
                        maxFontSizeMultiplier={isInTab && action ? 1.1 : 1.4}
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                    {isUpdating && isOnline && (
                        <View accessible role="img" aria-label={t('common.updating')}>
                            <RefreshCw size={14} color={colors.secondaryText} />
                        </View>
                    )}
                </Row>
                {subtitle ? (
                    <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                        {subtitle}
                    </AppText>
                ) : null}
            </Column>
            {action}
        </Row>
    );
}

export default memo(ScreenHeader);

const styles = StyleSheet.create({
    header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
    tabHeader: { paddingTop: SPACING.xl },
    title: { flexShrink: 1 },
});
