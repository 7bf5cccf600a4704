import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRemembranceCounts } from '../../hooks/useRemembranceCounts';
import Button from '../common/Button';

/** Resets the counters of `items`, which stay completed for today, and shows the first. */
export default function RestartButton({ items, ...buttonProps }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { setCount } = useRemembranceCounts();

    function restartRound() {
        items.forEach((item) => setCount(item, 0));
        navigation.navigate('RemembranceCounter', { itemId: items[0].id });
    }

    return <Button label={t('remembrance.restart')} onPress={restartRound} {...buttonProps} />;
}
