import { RANGE_PRESETS } from '@rehal/functions/domain/reports/ranges';
import { rangeSchema } from '@rehal/functions/domain/reports/schemas';
import { useMemo, useState } from 'react';
import { useToday } from './useClock';

/**
 * A report's period: { preset } or { fromDay, toDay }. It starts as `routeParams` if they hold either,
 * and otherwise as `defaultPreset`. A preset's `range` moves on at midnight.
 */
export function usePeriod(defaultPreset, routeParams = {}) {
    const today = useToday();
    const [period, setPeriod] = useState(() => {
        if (Object.keys(RANGE_PRESETS).includes(routeParams.preset)) return { preset: routeParams.preset };
        return rangeSchema.safeParse(routeParams).data ?? { preset: defaultPreset };
    });
    const range = useMemo(
        () => (period.preset ? RANGE_PRESETS[period.preset](today) : period),
        [period, today],
    );
    return { period, range, setPeriod };
}
