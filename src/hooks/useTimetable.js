import { useRoute } from '@react-navigation/native';
import { addDays, getMonth } from '@rehal/functions/domain/time';
import { useTranslation } from 'react-i18next';
import { confirmAction, showErrorToast, showToast } from '../context/feedbackStore';
import { useCall } from './useCall';
import { useToday } from './useClock';
import { useLiveDocument, useLiveDocuments } from './useLiveData';

const MONTH_PATTERN = /^20\d\d-(0[1-9]|1[0-2])$/;
const OFFLINE_OPTIONS = { retention: 'permanent' };

/** The route's `month` parameter, or the current month if it is missing or malformed. */
export function useVisibleMonth() {
    const month = useRoute().params?.month;
    const today = useToday();
    return MONTH_PATTERN.test(month) ? month : getMonth(today);
}

/**
 * The month records that hold yesterday, today and tomorrow. A second month is read only on a month's first
 * and last day, and is not waited for, so that today's times show offline without it.
 */
export function useNearbyPrayerMonths() {
    const today = useToday();
    const month = getMonth(today);
    const adjacentMonth = [-1, 1]
        .map((offset) => getMonth(addDays(today, offset)))
        .find((other) => other !== month);
    const result = useLiveDocuments('prayerTimes', [month], OFFLINE_OPTIONS);
    const adjacentRecord = useLiveDocument('prayerTimes', adjacentMonth, OFFLINE_OPTIONS).data;
    return { ...result, data: result.data && [...result.data, adjacentRecord].filter(Boolean) };
}

/** Returns a function that asks, clears `days`, and resolves to whether it did. `period` names them. */
export function useClearPrayerTimes() {
    const { t } = useTranslation();
    const clearing = useCall('savePrayerTimes', { onError: showErrorToast });
    return async function clearDays(days, period) {
        const isConfirmed = await confirmAction({
            title: t('timetable.clear.title', { period }),
            message: t('timetable.clear.message', { count: days.length }),
            confirmLabel: t('timetable.clear.confirm'),
            isDestructive: true,
        });
        if (
            !isConfirmed ||
            !(await clearing.run({ days: Object.fromEntries(days.map((day) => [day, null])) }))
        )
            return false;
        showToast(t('timetable.clear.done', { period }));
        return true;
    };
}
