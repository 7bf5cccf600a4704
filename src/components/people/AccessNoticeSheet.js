import { useTranslation } from 'react-i18next';
import { describeAccessNotice } from '../../utils/people/describePeople';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

export default function AccessNoticeSheet({ notice, onClose }) {
    const { t } = useTranslation();
    const { title, message } = describeAccessNotice(notice);
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={<Button label={t('people.access.continue')} onPress={onClose} />}
        >
            <AppText tone="secondary">{message}</AppText>
        </Sheet>
    );
}
