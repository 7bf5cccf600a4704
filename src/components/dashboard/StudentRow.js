import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useCallGuardian } from '../../hooks/useCallGuardian';
import Avatar from '../common/Avatar';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';

export const getStudentSearchText = ({ name, classNames }) => [name, ...classNames].join(' ');

export default function StudentRow({ student: { id: studentId, name }, subtitle }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const calling = useCallGuardian();
    const callButton = (
        <IconButton
            icon={Phone}
            variant="tinted"
            label={t('common.callGuardian', { name })}
            disabled={calling.isPending}
            onPress={() => calling.run(studentId)}
        />
    );
    return (
        <ListRow
            title={name}
            subtitle={subtitle}
            leading={<Avatar name={name} tone="red" />}
            trailing={null}
            action={callButton}
            onPress={() => navigation.navigate('Student', { studentId })}
        />
    );
}
