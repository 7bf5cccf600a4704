import i18n from '../../i18n/i18n';

export function getBadgeTitle({ kind, target }) {
    return i18n.t(`progress.badges.titles.${kind}`, { count: target });
}

export function describeBadgeRule({ kind, target }) {
    return i18n.t(`progress.badges.rules.${kind}`, { count: target });
}

/** How far a locked badge is from being earned. */
export function describeBadgeDistance({ kind, remaining }) {
    if (remaining === null) return i18n.t('progress.badges.nextMonth');
    if (remaining === 0) return i18n.t('progress.badges.due');
    const isMeasuredInDays = kind === 'streak' || kind === 'month';
    return isMeasuredInDays
        ? i18n.t('progress.badges.daysToGo', { count: remaining })
        : i18n.t('progress.badges.toGo', { remaining });
}
