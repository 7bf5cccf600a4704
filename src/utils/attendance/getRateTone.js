import { getAttentionPercent, isBelowThreshold } from '@rehal/functions/domain/reports/attention';

/** The theme tone of an attendance `rate`, which is null with no records. */
export function getRateTone(rate, institution) {
    if (rate === null) return 'grey';
    return isBelowThreshold(rate, getAttentionPercent(institution)) ? 'amber' : 'green';
}
