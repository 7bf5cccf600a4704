import { listEarnedBadges, listLockedBadges } from '@rehal/functions/domain/progress/badges';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/theme';
import { formatList } from '../../utils/format';
import { describeBadgeDistance, getBadgeTitle } from '../../utils/progress/describeBadge';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import Touchable from '../common/Touchable';
import BadgeSheet from './BadgeSheet';
import BadgeStar from './BadgeStar';

// The whole Qur'an is 124 milestones, which would push the locked badges out of sight.
const COLLAPSED_MILESTONE_COUNT = 4;

function BadgeTile({ badge, onPress }) {
    const { t } = useTranslation();
    const hasLargeText = useHasLargeText();
    const title = getBadgeTitle(badge);
    const status = badge.earnedAt ? t('progress.badges.earned') : describeBadgeDistance(badge);
    return (
        <Touchable
            aria-label={formatList([title, status])}
            onPress={onPress}
            style={[styles.tile, hasLargeText && styles.wideTile]}
        >
            <BadgeStar badge={badge} size={62} />
            <AppText variant="captionStrong" isCentered style={styles.title}>
                {title}
            </AppText>
            <AppText variant="caption" tone={badge.earnedAt ? 'gold' : 'secondary'} isCentered>
                {status}
            </AppText>
        </Touchable>
    );
}

export default function BadgeGrid({ progress, today }) {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);
    const [selectedCode, setSelectedCode] = useState(null);
    const earnedBadges = listEarnedBadges(progress);
    const milestones = earnedBadges.filter(({ kind }) => kind === 'verses');
    const hiddenBadges = isExpanded ? [] : milestones.slice(0, -COLLAPSED_MILESTONE_COUNT);
    const badges = [...earnedBadges, ...listLockedBadges(progress, today)];
    const selectedBadge = badges.find(({ code }) => code === selectedCode);
    return (
        <>
            <SectionHeader title={t('progress.badges.title')} count={earnedBadges.length} tone="gold" />
            <Card isPadded={false} style={styles.card}>
                <View style={styles.grid}>
                    {badges
                        .filter((badge) => !hiddenBadges.includes(badge))
                        .map((badge) => (
                            <BadgeTile
                                key={badge.code}
                                badge={badge}
                                onPress={() => setSelectedCode(badge.code)}
                            />
                        ))}
                </View>
                {hiddenBadges.length > 0 && (
                    <Button
                        label={t('progress.badges.showEarlier', { count: hiddenBadges.length })}
                        variant="plain"
                        isCompact
                        onPress={() => setIsExpanded(true)}
                    />
                )}
            </Card>
            {selectedBadge && <BadgeSheet badge={selectedBadge} onClose={() => setSelectedCode(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACING.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
    tile: { width: '33.3%', alignItems: 'center', paddingVertical: SPACING.sm },
    wideTile: { width: '50%' },
    title: { marginTop: SPACING.xs },
});
