import { useNavigation } from '@react-navigation/native';
import { likelyDuplicates } from '@rehal/functions/domain/people/queries';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../hooks/useLiveData';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** The first few likely duplicates. Resolving one brings up the next. */
export default function DuplicatesNotice() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const students = useLiveQuery(likelyDuplicates, { afterId: '' }).data ?? [];
    if (students.length === 0) return null;
    return (
        <RowGroup edgeTone="amber">
            {students.map(({ id, name }) => (
                <ListRow
                    key={id}
                    title={name}
                    subtitle={t('people.duplicates.rowHint')}
                    leading={<IconTile icon={Merge} tone="amber" />}
                    onPress={() => navigation.navigate('StudentDetails', { studentId: id })}
                />
            ))}
        </RowGroup>
    );
}
