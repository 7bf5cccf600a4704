import { useNavigation } from '@react-navigation/native';
import { getSurahPassage, listPassageVerses } from '@rehal/functions/domain/memorisation/quran';
import { useTranslation } from 'react-i18next';
import { formatRange } from '../../utils/memorisation/describePassage';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';

/** The footer of the verse grid. `onClaim` receives the verses that the new status would change. */
export default function SurahActions({ surah, statuses, selection, onSelect, onClaim }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const passage = { ...getSurahPassage(surah), ...selection };
    const openPassage = (mode) => navigation.navigate('Passage', { ...passage, mode });
    const listSelectedVerses = (...currentStatuses) =>
        selection
            ? listPassageVerses(selection).filter((verse) => currentStatuses.includes(statuses[verse - 1]))
            : [];
    const claimableVerses = listSelectedVerses('not_started', 'returned', 'learning');
    const learnableVerses = listSelectedVerses('not_started', 'returned', 'self_marked');
    const withdrawableVerses = listSelectedVerses('learning', 'self_marked');

    const renderAction = (name, onPress) => (
        <Button label={t(`memorisation.surah.${name}`)} variant="secondary" isCompact onPress={onPress} />
    );

    function getMainAction() {
        if (!selection) return { label: t('memorisation.surah.selectAll'), onPress: () => onSelect(passage) };
        if (claimableVerses.length === 0)
            return { label: t('memorisation.surah.test'), onPress: () => openPassage('test') };
        return {
            label: t('memorisation.surah.markMemorised', { verses: formatRange(selection) }),
            onPress: () => onClaim(claimableVerses, 'self_marked'),
        };
    }

    return (
        <>
            <ButtonRow>
                {renderAction('read', () => openPassage('read'))}
                {!selection && renderAction('test', () => openPassage('test'))}
                {learnableVerses.length > 0 &&
                    renderAction('markLearning', () => onClaim(learnableVerses, 'learning'))}
                {withdrawableVerses.length > 0 &&
                    renderAction('withdraw', () => onClaim(withdrawableVerses, 'not_started'))}
            </ButtonRow>
            <Button {...getMainAction()} />
        </>
    );
}
