import { useViewer } from '../../context/ViewerContext';
import { useMemorisationSummary } from '../../hooks/useMemorisation';
import DueRevision from './DueRevision';

export default function TodayRevision() {
    const summary = useMemorisationSummary(useViewer().studentId).data;
    return summary ? <DueRevision summary={summary} /> : null;
}
