// Every badge is a function of one progress document. progress.badges maps a code to its `earnedAt`.
import { groupBy } from '../arrays.js';
import { getAttendanceRate } from '../attendance/statuses.js';
import { getDay, getMonth, HOUR_MS, listMonthDays } from '../time.js';
import { sumCounters } from './counters.js';
import { countCurrentStreak, countLongestStreak, getRetainedDays } from './days.js';

const STREAK_TARGET = 7;
const POINTS_TARGET = 500;
const VERSES_PER_MILESTONE = 50;
const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;

const FIRST_SURAH_BADGE = { code: 'first_surah', kind: 'surah', target: 1 };
const STREAK_BADGE = { code: `streak_${STREAK_TARGET}`, kind: 'streak', target: STREAK_TARGET };
const PERFECT_MONTH_BADGE = { code: 'perfect_month', kind: 'month', target: 1 };
const POINTS_BADGE = { code: `points_${POINTS_TARGET}`, kind: 'points', target: POINTS_TARGET };
const SINGLE_BADGES = [FIRST_SURAH_BADGE, STREAK_BADGE, PERFECT_MONTH_BADGE, POINTS_BADGE];

export function getBadgeId(studentId, code) {
    return `${studentId}_${code}`;
}

/** The earliest month that is current in any time zone. It needs no read of the institution's zone. */
export function getEarliestCurrentMonth(now) {
    return getMonth(getDay(now + MIN_UTC_OFFSET_MS, 'UTC'));
}

function listVerseMilestones(milestoneCount) {
    return Array.from({ length: milestoneCount }, (_, index) => {
        const target = (index + 1) * VERSES_PER_MILESTONE;
        return { code: `verses_${target}`, kind: 'verses', target };
    });
}

function sumCountersByMonth(progress) {
    const entriesByMonth = groupBy(Object.entries(getRetainedDays(progress)), ([day]) => getMonth(day));
    const sumEntries = (entries) => sumCounters(entries.map(([, counters]) => counters));
    return new Map([...entriesByMonth].map(([month, entries]) => [month, sumEntries(entries)]));
}

export function listMonthsWithAbsences(progress) {
    return [...sumCountersByMonth(progress)].filter(([, { absent }]) => absent > 0).map(([month]) => month);
}

function countPerfectMonths(progress, isEligibleMonth) {
    const isPerfect = ([month, counters]) => isEligibleMonth(month) && getAttendanceRate(counters) === 1;
    return [...sumCountersByMonth(progress)].filter(isPerfect).length;
}

/** The value that each kind of badge compares with its `target`. */
function getValuesByKind(progress, isEligibleMonth) {
    return {
        surah: progress.totals?.surahsVerified ?? 0,
        streak: countLongestStreak(progress),
        month: countPerfectMonths(progress, isEligibleMonth),
        points: progress.points ?? 0,
        verses: progress.totals?.versesVerified ?? 0,
    };
}

/**
 * The codes of the badges that `progress` qualifies for and does not hold yet. If `eligibleMonths` is given,
 * no other month can earn perfect_month.
 */
export function listDueBadgeCodes(progress, now, eligibleMonths) {
    const currentMonth = getEarliestCurrentMonth(now);
    const isEligibleMonth = (month) => month < currentMonth && (eligibleMonths?.includes(month) ?? true);
    const values = getValuesByKind(progress, isEligibleMonth);
    return [...SINGLE_BADGES, ...listVerseMilestones(Math.floor(values.verses / VERSES_PER_MILESTONE))]
        .filter(({ code, kind, target }) => values[kind] >= target && !progress.badges?.[code])
        .map(({ code }) => code);
}

function listEarnedMilestones({ badges = {} }) {
    return listVerseMilestones(Object.keys(badges).length).filter(({ code }) => badges[code]);
}

/** Each is { code, kind, target, earnedAt }. */
export function listEarnedBadges(progress) {
    return [...SINGLE_BADGES, ...listEarnedMilestones(progress)]
        .map((badge) => ({ ...badge, earnedAt: progress.badges?.[badge.code] }))
        .filter((badge) => badge.earnedAt);
}

function measureDistance(value, target) {
    return { remaining: Math.max(0, target - value), fraction: Math.min(1, value / target) };
}

function measureMonthDistance(progress, today) {
    const month = getMonth(today);
    if (sumCountersByMonth(progress).get(month)?.absent) return { remaining: null, fraction: 0 };
    const monthDays = listMonthDays(month);
    return measureDistance(monthDays.indexOf(today), monthDays.length);
}

/**
 * The badges still to earn, with the next verse milestone only. Each is { code, kind, target, fraction,
 * remaining }. `remaining` is 0 while the server has yet to award the badge, and null for a perfect month
 * that an absence has ruled out until next month.
 */
export function listLockedBadges(progress, today) {
    const values = getValuesByKind(progress, (month) => month < getMonth(today));
    const nextMilestone = listVerseMilestones(listEarnedMilestones(progress).length + 1).at(-1);

    function measureBadge({ kind, target }) {
        const isDue = values[kind] >= target;
        if (kind === 'month' && !isDue) return measureMonthDistance(progress, today);
        if (kind === 'streak' && !isDue) return measureDistance(countCurrentStreak(progress, today), target);
        return measureDistance(values[kind], target);
    }

    return [...SINGLE_BADGES, nextMilestone]
        .filter(({ code }) => !progress.badges?.[code])
        .map((badge) => ({ ...badge, ...measureBadge(badge) }));
}
