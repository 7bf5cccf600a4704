import { canManageStudent } from '@rehal/functions/domain/people/access';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../context/ViewerContext';
import { useLiveDocument } from '../../hooks/useLiveData';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useMarking } from '../../hooks/useMarking';
import { useSearch } from '../../hooks/useSearch';
import { describeMethod } from '../../utils/attendance/describeAttendance';
import { REPORT_STATUS_ORDER } from '../../utils/attendance/sessionExport';
import Avatar from '../common/Avatar';
import CallGuardianButton from '../common/CallGuardianButton';
import CardList from '../common/CardList';
import ListRow from '../common/ListRow';
import NoMatches from '../common/NoMatches';
import Notice from '../common/Notice';
import SearchField from '../common/SearchField';
import AttendanceRateCard from './AttendanceRateCard';
import MarkSheet from './MarkSheet';
import StatusCounts from './StatusCounts';
import StatusPill from './StatusPill';
import { STATUS_STYLES } from './statusStyles';

function ReportRow({ row, onPress }) {
    const isNarrow = useIsNarrow();
    const { membership, timezone } = useViewer();
    // A pupil who has since moved class is no longer this teacher's to read.
    const needsContact = row.status === 'absent' && canManageStudent(membership, row.id);
    const student = useLiveDocument('students', needsContact ? row.id : null).data;
    return (
        <ListRow
            title={row.name}
            subtitle={row.method && describeMethod(row, timezone)}
            leading={!isNarrow && <Avatar name={row.name} tone={STATUS_STYLES[row.status].tone} />}
            trailing={<StatusPill status={row.status} />}
            action={student?.guardianPhone ? <CallGuardianButton student={student} /> : null}
            onPress={onPress}
        />
    );
}

export default function ReportList({ register, footer }) {
    const { t } = useTranslation();
    const { session, rows, counts, isPending } = register;
    const { markStudent } = useMarking({ classId: session.classId, sessionId: session.id });
    const [selectedId, setSelectedId] = useState(null);
    const search = useSearch(
        REPORT_STATUS_ORDER.flatMap((status) => rows.filter((row) => row.status === status)),
    );
    const selectedRow = rows.find((row) => row.id === selectedId);

    const header = (
        <>
            {isPending && <Notice tone="amber" icon={CloudUpload} message={t('attendance.report.waiting')} />}
            <AttendanceRateCard counts={counts} />
            <StatusCounts counts={counts} showsUnmarked={counts.unmarked > 0} />
            {search.isSearchable && (
                <SearchField label={t('attendance.searchPupils')} {...search.fieldProps} />
            )}
        </>
    );
    return (
        <>
            <CardList
                items={search.matches}
                renderRow={(row) => <ReportRow row={row} onPress={() => setSelectedId(row.id)} />}
                header={header}
                footer={footer}
                empty={search.isSearching ? <NoMatches /> : null}
            />
            {selectedRow && (
                <MarkSheet
                    row={selectedRow}
                    session={session}
                    onMark={markStudent}
                    onClose={() => setSelectedId(null)}
                />
            )}
        </>
    );
}
