import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../common/IconButton';
import MenuSheet from '../common/MenuSheet';

/** A header button that opens a MenuSheet. */
export default function ActionsMenuButton({ title, actions }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
            {isOpen && <MenuSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
        </>
    );
}
