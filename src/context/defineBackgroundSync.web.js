/** A browser has no background task, so its first download carries none of that code. */
export function defineBackgroundSync() {}
