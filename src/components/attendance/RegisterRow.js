import { getNextStatus } from '@rehal/functions/domain/attendance/statuses';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useViewer } from '../../context/ViewerContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { SPACING } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { describeMethod } from '../../utils/attendance/describeAttendance';
import { formatList } from '../../utils/format';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Touchable from '../common/Touchable';
import StatusPill from './StatusPill';
import { STATUS_STYLES } from './statusStyles';

// A hexadecimal alpha. The row is paler than the pill and the avatar, which use the full tint.
const ROW_TINT_ALPHA = '66';

/** Its text never wraps, so a change of status cannot change its height and move the rows below. */
function RegisterRow({
    studentId,
    name,
    status,
    method,
    markedAt,
    reason,
    isPending,
    onMark,
    onOpenOptions,
}) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const { tones } = useTheme();
    const hasLargeText = useHasLargeText();
    const hasAvatar = !useIsNarrow() && !hasLargeText;
    const { tone } = STATUS_STYLES[status];
    const isMarked = status !== 'unmarked';
    const settledDetail = isMarked
        ? describeMethod({ method, markedAt, reason }, timezone)
        : t('attendance.session.tapToMark');
    const detail = isPending ? t('common.waiting') : settledDetail;
    const openOptions = () => onOpenOptions(studentId);
    return (
        <Row gap="none" style={isMarked && { backgroundColor: tones[tone].tint + ROW_TINT_ALPHA }}>
            <Touchable
                aria-label={formatList([name, t(`attendance.statuses.${status}`)])}
                accessibilityHint={detail}
                onPress={() =>
                    onMark({
                        studentId,
                        name,
                        status: getNextStatus(method === 'auto' ? 'unmarked' : status),
                    })
                }
                onLongPress={openOptions}
                style={styles.content}
            >
                {hasAvatar && <Avatar name={name} tone={tone} />}
                <Column gap="none" isFlexible>
                    <AppText variant="label" numberOfLines={1}>
                        {name}
                    </AppText>
                    <Row gap="sm">
                        {hasLargeText && <StatusPill status={status} />}
                        <AppText
                            variant="caption"
                            tone={isPending ? 'amber' : undefined}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.4}
                            style={styles.detail}
                        >
                            {hasLargeText && !isMarked ? null : detail}
                        </AppText>
                    </Row>
                </Column>
                {isMarked && !hasLargeText && <StatusPill status={status} />}
            </Touchable>
            <IconButton
                icon={EllipsisVertical}
                variant="plain"
                tone="grey"
                label={t('attendance.session.optionsFor', { name })}
                onPress={openOptions}
            />
        </Row>
    );
}

export default memo(RegisterRow);

const styles = StyleSheet.create({
    content: {
        flex: 1,
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingStart: SPACING.md,
        paddingVertical: SPACING.sm,
    },
    detail: { flex: 1 },
});
