import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import BrandMark from '../components/common/BrandMark';
import Row from '../components/common/Row';
import Touchable from '../components/common/Touchable';
import { RADIUS, SPACING } from '../theme/theme';
import { useStyles, useTheme } from '../theme/useTheme';

const TabButton = memo(function TabButton({ route, isSelected, isSideBar, onSelect }) {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);
    const { tones } = useTheme();
    const { name, icon: Icon, labelKey } = route;
    const tone = isSelected ? 'blue' : 'grey';
    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={isSideBar ? [styles.sideTab, isSelected && styles.selectedSideTab] : styles.bottomTab}
        >
            <Icon size={22} color={tones[tone].text} />
            <AppText
                variant="label"
                tone={tone}
                numberOfLines={1}
                allowFontScaling={isSideBar}
                style={!isSideBar && styles.bottomLabel}
            >
                {t(labelKey)}
            </AppText>
        </Touchable>
    );
});

/** Tabs share the width by label length: in equal fifths of a 360 px screen, "Announcements" is cut off. */
export default function TabBar({ tabRoutes, selectedName, onSelect, insets, isSideBar = false }) {
    const { t } = useTranslation();
    const styles = useStyles(createStyles);

    const renderTab = (route) => (
        <TabButton
            key={route.name}
            route={route}
            isSelected={route.name === selectedName}
            isSideBar={isSideBar}
            onSelect={onSelect}
        />
    );

    if (!isSideBar) {
        return (
            <View role="tablist" style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>
                {tabRoutes.map(renderTab)}
            </View>
        );
    }
    return (
        <View role="navigation" style={[styles.sideBar, { paddingTop: insets.top }]}>
            <Row style={styles.brand}>
                <BrandMark size={36} />
                <AppText variant="stat">{t('common.appName')}</AppText>
            </Row>
            <View role="tablist">{tabRoutes.map(renderTab)}</View>
        </View>
    );
}

const createStyles = ({ colors, tones }) =>
    StyleSheet.create({
        bottomBar: {
            flexDirection: 'row',
            paddingHorizontal: SPACING.xs,
            borderTopWidth: 1,
            borderTopColor: colors.line,
            backgroundColor: colors.card,
        },
        bottomTab: {
            flexGrow: 1,
            minWidth: 52,
            minHeight: 60,
            alignItems: 'center',
            justifyContent: 'center',
            gap: 2,
        },
        bottomLabel: { fontSize: 11, lineHeight: 16 },
        sideBar: {
            width: 240,
            paddingHorizontal: SPACING.md,
            borderEndWidth: 1,
            borderEndColor: colors.line,
            backgroundColor: colors.card,
        },
        brand: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl },
        sideTab: {
            minHeight: 48,
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.md,
            paddingHorizontal: SPACING.md,
            borderRadius: RADIUS.control,
        },
        selectedSideTab: { backgroundColor: tones.blue.tint },
    });
