import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewers } from '../../hooks/useViewers';
import IconButton from '../common/IconButton';
import RowGroup from '../common/RowGroup';
import Sheet from '../common/Sheet';
import ViewerRow from './ViewerRow';

export default function ViewerSwitchButton() {
    const { t } = useTranslation();
    const viewers = useViewers().data?.viewers ?? [];
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);
    if (viewers.length < 2) return null;
    return (
        <>
            <IconButton icon={ArrowLeftRight} label={t('profile.switch')} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title={t('profile.switch')} onClose={closeSheet}>
                    <RowGroup>
                        {viewers.map((viewer) => (
                            <ViewerRow key={viewer.key} viewer={viewer} onPress={closeSheet} />
                        ))}
                    </RowGroup>
                </Sheet>
            )}
        </>
    );
}
