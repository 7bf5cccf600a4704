import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LAYOUT } from '../../theme/theme';
import { getDisplayStatus } from '../../utils/tasks/describeTask';
import Avatar from '../common/Avatar';
import CheckMark from '../common/CheckMark';
import ListRow from '../common/ListRow';
import Touchable from '../common/Touchable';
import { STAFF_STATUS_STYLES } from './taskStyles';

/** A pupil's assignment. The row opens it, and the checkbox selects it for approval. */
export default function ReviewRow({ assignment, subtitle, now, isSelected, onToggle, onOpen }) {
    const { t } = useTranslation();
    const { name, title, status } = assignment;
    const { tone } = STAFF_STATUS_STYLES[getDisplayStatus(assignment, now)];
    const checkbox = status !== 'approved' && (
        <Touchable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('tasks.review.select', { name, title })}
            onPress={onToggle}
            style={styles.checkbox}
        >
            <CheckMark isChecked={isSelected} />
        </Touchable>
    );
    return (
        <ListRow
            title={name}
            subtitle={subtitle}
            leading={<Avatar name={name} tone={tone} />}
            trailing={checkbox ? null : undefined}
            action={checkbox}
            onPress={onOpen}
        />
    );
}

const styles = StyleSheet.create({
    checkbox: { width: LAYOUT.touchTarget, height: 56, alignItems: 'center', justifyContent: 'center' },
});
