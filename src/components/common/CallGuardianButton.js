import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useShare } from '../../hooks/useShare';
import IconButton from './IconButton';

export default function CallGuardianButton({ student }) {
    const { t } = useTranslation();
    const { callPhone } = useShare();
    return (
        <IconButton
            icon={Phone}
            variant="tinted"
            label={t('common.callGuardian', { name: student.name })}
            onPress={() => callPhone(student.guardianPhone)}
        />
    );
}
