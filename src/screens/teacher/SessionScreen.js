import { acceptsScans, getLateThreshold } from '@rehal/functions/domain/attendance/session';
import { getClockTime } from '@rehal/functions/domain/time';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionPill from '../../components/attendance/ConnectionPill';
import MarkSheet from '../../components/attendance/MarkSheet';
import RegisterRow from '../../components/attendance/RegisterRow';
import ScannerPanel from '../../components/attendance/ScannerPanel';
import SessionFooter from '../../components/attendance/SessionFooter';
import StatusCounts from '../../components/attendance/StatusCounts';
import VoidedSession from '../../components/attendance/VoidedSession';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import NoMatches from '../../components/common/NoMatches';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/common/SearchField';
import { confirmAction } from '../../context/feedbackStore';
import { useViewer } from '../../context/ViewerContext';
import { useAction } from '../../hooks/useAction';
import { useCurrentMinute } from '../../hooks/useClock';
import { useMarking } from '../../hooks/useMarking';
import { useEnqueue } from '../../hooks/useOutbox';
import { useRegister } from '../../hooks/useRegister';
import { useSearch } from '../../hooks/useSearch';
import { formatDateTime } from '../../utils/format';

// In a class of ordinary size, a search box would only push the rows further from the scanner.
const SEARCH_MIN_ROW_COUNT = 36;

// One element, so that the screen's header does not render again for each mark.
const CONNECTION_PILL = <ConnectionPill />;

function RegisterList({ register, isLive, onMark, onScanned }) {
    const { t } = useTranslation();
    const { schoolClass, session, rows, counts } = register;
    // The phone's clock decides only this. Once the scanner is shown, the server says when the day is over.
    const [hasScanner] = useState(isLive);
    const [selectedId, setSelectedId] = useState(null);
    const search = useSearch(rows, { minItemCount: SEARCH_MIN_ROW_COUNT });
    const selectedRow = rows.find((row) => row.id === selectedId);

    const header = (
        <>
            {hasScanner && (
                <ScannerPanel
                    sessionId={session.id}
                    roster={schoolClass.roster}
                    isOpen={session.state === 'open'}
                    onScanned={onScanned}
                />
            )}
            <StatusCounts counts={counts} showsUnmarked={session.state === 'open'} />
            {search.isSearchable && (
                <SearchField label={t('attendance.searchPupils')} {...search.fieldProps} />
            )}
        </>
    );
    const empty = search.isSearching ? (
        <NoMatches />
    ) : (
        <EmptyState
            icon={Users}
            title={t('attendance.class.noPupils')}
            message={t('attendance.session.noPupilsHint')}
        />
    );
    const renderRow = useCallback(
        ({ id, history, markedBy, ...rowProps }) => (
            <RegisterRow studentId={id} {...rowProps} onMark={onMark} onOpenOptions={setSelectedId} />
        ),
        [onMark],
    );
    return (
        <>
            {/* Android would detach the camera when the header scrolls out of view. */}
            <CardList
                items={search.matches}
                renderRow={renderRow}
                header={header}
                empty={empty}
                removeClippedSubviews={false}
            />
            {selectedRow && (
                <MarkSheet
                    row={selectedRow}
                    session={session}
                    onMark={onMark}
                    onClose={() => setSelectedId(null)}
                />
            )}
        </>
    );
}

export default function SessionScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { timezone } = useViewer();
    const { classId, sessionId } = route.params;
    const now = useCurrentMinute();
    const enqueue = useEnqueue();
    const [localScans, setLocalScans] = useState([]);
    const addLocalScan = useCallback((scan) => setLocalScans((scans) => [...scans, scan]), []);
    const result = useRegister({ classId, sessionId }, localScans);
    const marking = useMarking({ classId, sessionId });
    const { schoolClass, session, counts } = result.data ?? {};
    const isLive = Boolean(session) && acceptsScans(session, now);
    const isVoid = session?.state === 'void';

    async function endSession() {
        const question = {
            title: t('attendance.session.endTitle'),
            message: t('attendance.session.endMessage', { count: counts.unmarked }),
            confirmLabel: t('attendance.session.endConfirm'),
        };
        if (counts.unmarked > 0 && !(await confirmAction(question))) return false;
        return enqueue(
            'endSession',
            { sessionId, endedAt: Date.now() },
            t('attendance.outbox.end', { name: schoolClass.name }),
        );
    }

    const finish = useAction(async () => {
        if (session.state === 'open' && !(await endSession())) return;
        navigation.popTo('SessionReport', { classId, sessionId });
    });

    function describeTimes() {
        if (!isLive) return formatDateTime(session.startedAt, timezone);
        return t('attendance.session.times', {
            startTime: getClockTime(session.startedAt, timezone),
            lateTime: getClockTime(getLateThreshold(session), timezone),
        });
    }

    return (
        <Screen
            title={schoolClass?.name ?? t('attendance.session.title')}
            subtitle={session && describeTimes()}
            action={session && !isVoid && CONNECTION_PILL}
            result={result}
            isScrollable={false}
            showsOfflineNotice={false}
            footer={
                session &&
                !isVoid && <SessionFooter register={result.data} marking={marking} onFinish={finish.run} />
            }
        >
            {(register) =>
                isVoid ? (
                    <VoidedSession session={session} />
                ) : (
                    <RegisterList
                        register={register}
                        isLive={isLive}
                        onMark={marking.markStudent}
                        onScanned={addLocalScan}
                    />
                )
            }
        </Screen>
    );
}
