function accumulateCounters(totals, delta) {
    for (const [key, value] of Object.entries(delta)) {
        if (typeof value === 'number') totals[key] = (totals[key] ?? 0) + value;
        else if (isCounterGroup(value)) totals[key] = accumulateCounters(totals[key] ?? {}, value);
        else totals[key] = value;
    }
    return totals;
}

/** Numbers are summed, objects are merged recursively, and any other value replaces an earlier one. */
export function sumCounters(counterList) {
    return counterList.reduce(accumulateCounters, {});
}

export function isCounterGroup(value) {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Removes zero counters and empty groups: a missing counter and a zero mean the same. */
export function dropZeroCounters(counters) {
    const entries = Object.entries(counters)
        .map(([key, value]) => [key, isCounterGroup(value) ? dropZeroCounters(value) : value])
        .filter(([, value]) => (isCounterGroup(value) ? Object.keys(value).length > 0 : value !== 0));
    return Object.fromEntries(entries);
}

/** The change to a progress document for `counters`, such as { points: 5 } or { late: -1 }, on `day`. */
export function buildProgressDelta(day, counters) {
    const { points = 0, ...totals } = counters;
    return dropZeroCounters({ points, totals, days: { [day]: counters } });
}

export function getClassMonthId(classId, month) {
    return `${classId}_${month}`;
}
