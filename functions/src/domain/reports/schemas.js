import { z } from 'zod';
import { daySchema } from '../schemas.js';
import { countDaysBetween } from '../time.js';
import { EXPORTED_COLLECTIONS } from './exportedCollections.js';

export const ATTENTION_MAX_PERCENT = 100;

const RANGE_MAX_DAY_COUNT = 366;
const EXPORT_MAX_PAGE_SIZE = 500;

export const setAttentionThresholdSchema = z.object({
    attentionPercent: z.number().int().min(0).max(ATTENTION_MAX_PERCENT),
});

export const countExportRecordsSchema = z.object({});

/** `cursor` is the previous page's `nextCursor`, which is a document id. */
export const readExportPageSchema = z.object({
    collection: z.enum(Object.keys(EXPORTED_COLLECTIONS)),
    cursor: z
        .string()
        .regex(/^[^/]{1,375}$/)
        .nullish(),
    limit: z.number().int().min(1).max(EXPORT_MAX_PAGE_SIZE).default(EXPORT_MAX_PAGE_SIZE),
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
