import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/common/IconButton';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import ItemCounter from '../../components/remembrance/ItemCounter';
import ItemText from '../../components/remembrance/ItemText';
import StreakPill from '../../components/remembrance/StreakPill';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { findItem, listItems } from '../../utils/remembrance/catalogue';

export default function RemembranceCounterScreen({ route }) {
    const { t } = useTranslation();
    const [areOptionsOpen, setAreOptionsOpen] = useState(false);
    useKeepAwake();
    const item = findItem(route.params.itemId);
    if (!item) return <Screen title={t('remembrance.title')} result={{ data: null }} />;

    const items = listItems(item.category);
    const actions = (
        <Row gap="sm">
            <StreakPill />
            <IconButton
                icon={ALargeSmall}
                label={t('remembrance.options.title')}
                onPress={() => setAreOptionsOpen(true)}
            />
        </Row>
    );
    return (
        <Screen
            title={t(`remembrance.categories.${item.category}`)}
            subtitle={t('remembrance.position', { current: items.indexOf(item) + 1, total: items.length })}
            action={actions}
            isScrollable={false}
            showsOfflineNotice={false}
        >
            <ItemText key={item.id} item={item} />
            <ItemCounter
                item={item}
                areOptionsOpen={areOptionsOpen}
                onCloseOptions={() => setAreOptionsOpen(false)}
            />
        </Screen>
    );
}
