import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../context/feedbackStore';
import { useServices } from '../context/ServicesContext';
import { useViewer } from '../context/ViewerContext';
import { joinDetails } from '../utils/format';
import { useAction } from './useAction';
import { createReader } from './useFetchedData';
import { useShare } from './useShare';

/** An action that reads a student's record and dials their guardian, so that listing students costs no reads. */
export function useCallGuardian() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { backend } = useServices();
    const { institutionId } = useViewer();
    const { callPhone, copyText } = useShare();

    async function callGuardian(studentId) {
        const { name, guardianName, guardianPhone } = await createReader(backend, institutionId).get(
            'students',
            studentId,
        );
        if (!guardianPhone) {
            showToast(t('dashboard.noPhone', { name }), {
                actionLabel: t('dashboard.addPhone'),
                onAction: () => navigation.navigate('StudentDetails', { studentId }),
            });
            return;
        }
        // An office computer may be unable to dial, so the number is also shown.
        showToast(joinDetails(guardianName, guardianPhone), {
            actionLabel: t('common.copy'),
            onAction: () => copyText(guardianPhone),
        });
        await callPhone(guardianPhone);
    }

    return useAction(callGuardian, { onError: showErrorToast });
}
