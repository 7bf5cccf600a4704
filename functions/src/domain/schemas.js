// Field schemas shared by every subject. A custom message is an i18n key.
import { z } from 'zod';
import { isTimeZone } from './time.js';

export const NAME_MAX_LENGTH = 80;
export const TITLE_MAX_LENGTH = 120;

/** No underscore, because composite document ids join their parts with one. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
export const compositeIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}_[A-Za-z0-9-]{1,128}$/);
export const requestIdSchema = z.string().min(1).max(128).optional();
export const nameSchema = z.string().trim().min(1).max(NAME_MAX_LENGTH);
export const titleSchema = z.string().trim().min(1).max(TITLE_MAX_LENGTH);
export const timestampSchema = z.number().int().min(0).max(Date.UTC(2200, 0));
export const daySchema = z.iso.date();
export const clockTimeSchema = z.iso.time({ precision: -1 });
export const weekdaysSchema = z.array(z.number().int().min(1).max(7)).max(7);
export const timezoneSchema = z.string().min(1).max(64).refine(isTimeZone, 'validation.timezone');
