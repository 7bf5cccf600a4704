import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/format';
import CallGuardianButton from '../common/CallGuardianButton';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

/** Renders nothing for a student record without a guardian's details. */
export default function GuardianCard({ student }) {
    const { t } = useTranslation();
    const { guardianName, guardianPhone } = student;
    if (!guardianName && !guardianPhone) return null;
    return (
        <RowGroup>
            <ListRow
                title={guardianName || guardianPhone}
                subtitle={joinDetails(t('reports.student.guardian'), guardianName && guardianPhone)}
                leading={<IconTile icon={UserRound} tone="grey" />}
                action={guardianPhone ? <CallGuardianButton student={student} /> : null}
            />
        </RowGroup>
    );
}
