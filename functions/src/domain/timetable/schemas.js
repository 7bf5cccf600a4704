import { z } from 'zod';
import { clockTimeSchema, daySchema } from '../schemas.js';
import { findUnorderedPrayer, PRAYERS } from './prayers.js';

export const TIMETABLE_MAX_DAYS = 800;
export const TIMETABLE_MAX_MONTHS = 36;
export const HIJRI_SHIFT_MAX_DAYS = 2;

export const prayerTimesSchema = z
    .object(Object.fromEntries(PRAYERS.map((prayer) => [prayer, clockTimeSchema])))
    .superRefine((times, context) => {
        const prayer = findUnorderedPrayer(times);
        if (prayer)
            context.addIssue({ code: 'custom', path: [prayer], message: 'timetable.validation.order' });
    });

function isWithinLimits(timesByDay) {
    const days = Object.keys(timesByDay);
    const monthCount = new Set(days.map((day) => day.slice(0, 7))).size;
    return days.length >= 1 && days.length <= TIMETABLE_MAX_DAYS && monthCount <= TIMETABLE_MAX_MONTHS;
}

/** A null value clears that day. */
export const savePrayerTimesSchema = z.object({
    days: z
        .record(daySchema, prayerTimesSchema.nullable())
        .refine(
            isWithinLimits,
            `days must hold 1 to ${TIMETABLE_MAX_DAYS} days in at most ${TIMETABLE_MAX_MONTHS} months`,
        ),
});

export const setHijriShiftSchema = z.object({
    hijriShiftDays: z.number().int().min(-HIJRI_SHIFT_MAX_DAYS).max(HIJRI_SHIFT_MAX_DAYS),
});
