const TIME_DIGIT_COUNT = 9;

let previousTime = 0;

/** Ids from one app run sort in creation order, even within a millisecond or if the clock goes back. */
export function createSortableId(randomSuffix) {
    previousTime = Math.max(Date.now(), previousTime + 1);
    return `${previousTime.toString(36).padStart(TIME_DIGIT_COUNT, '0')}-${randomSuffix}`;
}
