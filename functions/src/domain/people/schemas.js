import { z } from 'zod';
import {
    clockTimeSchema,
    idSchema,
    nameSchema,
    requestIdSchema,
    timezoneSchema,
    weekdaysSchema,
} from '../schemas.js';
import { ROLES } from './access.js';
import { normalizeInviteCode } from './inviteCode.js';

export const INSTITUTION_TYPES = ['mosque', 'school'];
export const INVITE_MAX_DAYS = 30;
export const INVITE_MAX_USES = 500;
export const LATE_AFTER_MAX_MIN = 120;

export const createInstitutionSchema = z.object({
    name: nameSchema,
    type: z.enum(INSTITUTION_TYPES),
    timezone: timezoneSchema,
    displayName: nameSchema,
    requestId: requestIdSchema,
});

export const joinWithInviteSchema = z.object({
    code: z
        .string()
        .max(64)
        .transform(normalizeInviteCode)
        .pipe(z.string().regex(/^[A-Z0-9]{8}$/, 'people.validation.inviteCode')),
    displayName: nameSchema,
});

export const saveClassSchema = z.object({
    classId: idSchema.nullish(),
    name: nameSchema,
    teacherIds: z.array(idSchema).max(20).optional(),
    meetingDays: weekdaysSchema.optional(),
    meetingTime: clockTimeSchema.nullish(),
    lateAfterMin: z.number().int().min(0).max(LATE_AFTER_MAX_MIN).optional(),
    requestId: requestIdSchema,
});

export const createInviteSchema = z.object({
    role: z.enum(ROLES),
    classId: idSchema.nullish(),
    days: z.number().int().min(1).max(INVITE_MAX_DAYS),
    uses: z.number().int().min(1).max(INVITE_MAX_USES),
    requestId: requestIdSchema,
});

export const updateProfileSchema = z.object({ displayName: nameSchema });
