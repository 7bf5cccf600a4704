import i18n from '../../i18n/i18n';
import { joinDetails } from '../format';

export function describeStep({ type, points, daysAllowed }) {
    return joinDetails(
        i18n.t(`tasks.types.${type}`),
        i18n.t('tasks.points', { count: points ?? 0 }),
        i18n.t('paths.daysAllowed', { count: daysAllowed ?? 0 }),
    );
}
