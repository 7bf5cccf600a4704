import { useNavigation } from '@react-navigation/native';
import { useConfirmedCall } from './useConfirmedCall';

/** `run(target)` merges `source` into it, and turns the open StudentDetails screen to the kept record. */
export function useMergeStudent(source) {
    const navigation = useNavigation();
    const call = useConfirmedCall('mergeStudents', { textKey: 'people.actions.mergeStudents' });

    async function run(target) {
        const input = { sourceId: source.id, targetId: target.id };
        const response = await call.run(input, { source: source.name, target: target.name });
        if (response) navigation.setParams({ studentId: target.id });
    }

    return { ...call, run };
}
