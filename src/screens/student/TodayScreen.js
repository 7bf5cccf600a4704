import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import { useViewer } from '../../context/ViewerContext';
import { useToday } from '../../hooks/useClock';
import { useHeldStudent } from '../../hooks/useViewers';
import { formatDay } from '../../utils/format';
import { getFirstName } from '../../utils/names';

export default function TodayScreen({ navigation }) {
    const { t } = useTranslation();
    const student = useHeldStudent(useViewer()).data;
    const today = useToday();
    return (
        <Screen
            title={student ? t('today.greeting', { name: getFirstName(student.name) }) : t('today.title')}
            subtitle={formatDay(today)}
        >
            <Button
                label={t('attendance.myQr.title')}
                icon={QrCode}
                onPress={() => navigation.navigate('MyQr')}
            />
        </Screen>
    );
}
