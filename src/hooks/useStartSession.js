import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';
import { useEnqueue } from './useOutbox';

/** Returns startSession(schoolClass, pastStartedAt?), which queues a session and opens its register. */
export function useStartSession() {
    const { t } = useTranslation();
    const { createId } = useServices();
    const navigation = useNavigation();
    const enqueue = useEnqueue();

    async function startSession({ id: classId, name, lateAfterMin }, pastStartedAt) {
        const sessionId = createId();
        const payload = {
            sessionId,
            classId,
            lateAfterMin,
            startedAt: pastStartedAt ?? Date.now(),
            isBackdated: Boolean(pastStartedAt),
        };
        if (await enqueue('startSession', payload, t('attendance.outbox.start', { name }))) {
            navigation.navigate('Session', { classId, sessionId });
        }
    }

    return useAction(startSession).run;
}
