import { getDay } from '../domain/time.js';

/** Resolves to { now, today, timezone } for the institution, or to null if it was deleted. */
export async function loadClock(reader, now) {
    const institution = await reader.getInstitution();
    return institution && { now, today: getDay(now, institution.timezone), timezone: institution.timezone };
}
