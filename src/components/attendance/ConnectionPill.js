import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../context/deviceStore';
import Pill from '../common/Pill';

export default function ConnectionPill() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    return (
        <View style={styles.slot}>
            {isOnline ? (
                <Pill tone="green" icon={Radio} label={t('attendance.session.live')} />
            ) : (
                <Pill tone="amber" icon={WifiOff} label={t('common.offline')} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // As wide as the longer label, so that the header beside it does not wrap differently.
    slot: { minWidth: 80, alignItems: 'flex-end' },
});
