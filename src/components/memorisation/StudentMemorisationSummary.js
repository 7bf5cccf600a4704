import { useNavigation } from '@react-navigation/native';
import { useMemorisationSummary } from '../../hooks/useMemorisation';
import DataBoundary from '../common/DataBoundary';
import QuranTotalCard from './QuranTotalCard';

/** For staff: a pupil's total, which opens their diary. */
export default function StudentMemorisationSummary({ studentId }) {
    const navigation = useNavigation();
    return (
        <DataBoundary result={useMemorisationSummary(studentId)} skeletonRowCount={1}>
            {(summary) => (
                <QuranTotalCard
                    summary={summary}
                    onPress={() => navigation.navigate('PupilMemorisation', { studentId })}
                />
            )}
        </DataBoundary>
    );
}
