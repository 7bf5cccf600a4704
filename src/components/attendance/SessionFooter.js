import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import { UndoIcon } from '../common/directionalIcons';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

export default function SessionFooter({ register, marking, onFinish }) {
    const { t } = useTranslation();
    const { session, rows, counts } = register;
    const isOpen = session.state === 'open';
    return (
        <Row gap="sm">
            <IconButton
                icon={UndoIcon}
                label={t('common.undo')}
                disabled={!marking.canUndo}
                onPress={marking.undoLastAction}
            />
            <ButtonRow style={styles.buttons}>
                {isOpen && (
                    <Button
                        label={t('attendance.session.restPresent')}
                        accessibilityLabel={t('attendance.session.markRestPresent')}
                        variant="secondary"
                        disabled={counts.unmarked === 0}
                        onPress={() => marking.markRestPresent(rows)}
                    />
                )}
                <Button
                    label={t(isOpen ? 'attendance.session.end' : 'common.done')}
                    icon={isOpen ? undefined : CheckCheck}
                    onPress={onFinish}
                />
            </ButtonRow>
        </Row>
    );
}

const styles = StyleSheet.create({
    buttons: { flex: 1 },
});
