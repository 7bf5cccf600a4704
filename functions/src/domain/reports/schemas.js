import { z } from 'zod';
import { daySchema } from '../schemas.js';
import { countDaysBetween } from '../time.js';

export const ATTENTION_MAX_PERCENT = 100;

const RANGE_MAX_DAY_COUNT = 366;

export const setAttentionThresholdSchema = z.object({
    attentionPercent: z.number().int().min(0).max(ATTENTION_MAX_PERCENT),
});

/** Both ends are inclusive. */
export const rangeSchema = z
    .object({ fromDay: daySchema, toDay: daySchema })
    .refine(({ fromDay, toDay }) => fromDay <= toDay, {
        path: ['toDay'],
        message: 'reports.validation.rangeReversed',
    })
    .refine(({ fromDay, toDay }) => countDaysBetween(fromDay, toDay) < RANGE_MAX_DAY_COUNT, {
        path: ['toDay'],
        message: 'reports.validation.rangeTooLong',
    });
