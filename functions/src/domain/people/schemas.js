import { z } from 'zod';
import {
    clockTimeSchema,
    idSchema,
    NAME_MAX_LENGTH,
    nameSchema,
    requestIdSchema,
    timezoneSchema,
    weekdaysSchema,
} from '../schemas.js';
import { ROLES } from './access.js';
import { normalizeInviteCode } from './inviteCode.js';
import {
    CLASS_MAX_STUDENTS,
    CLASS_MAX_TEACHERS,
    LOGIN_MAX_STUDENTS,
    STUDENT_MAX_CLASSES,
    TEACHER_MAX_CLASSES,
} from './limits.js';

export const INSTITUTION_TYPES = ['mosque', 'school'];
export const INVITE_MAX_DAYS = 30;
export const INVITE_MAX_USES = 500;
export const LATE_AFTER_MAX_MIN = 120;

const PHONE_MAX_LENGTH = 40;
const PHONE_MIN_DIGIT_COUNT = 5;

const countDigits = (text) => text.match(/\p{Nd}/gu)?.length ?? 0;

const phoneSchema = z
    .string()
    .trim()
    .max(PHONE_MAX_LENGTH)
    .refine((text) => text === '' || countDigits(text) >= PHONE_MIN_DIGIT_COUNT, 'people.validation.phone');

const inviteCodeSchema = z
    .string()
    .max(64)
    .transform(normalizeInviteCode)
    .pipe(z.string().regex(/^[A-Z0-9]{8}$/, 'people.validation.inviteCode'));

export const codeInputSchema = z.object({ code: inviteCodeSchema });
export const classInputSchema = z.object({ classId: idSchema });
export const studentInputSchema = z.object({ studentId: idSchema });
export const memberInputSchema = z.object({ userId: idSchema });

export const updateInstitutionSchema = z.object({ name: nameSchema, timezone: timezoneSchema });

export const createInstitutionSchema = updateInstitutionSchema.extend({
    type: z.enum(INSTITUTION_TYPES),
    displayName: nameSchema,
    requestId: requestIdSchema,
});

/** On a class code the pupil is `studentName`, or the caller if there is none. */
export const joinWithInviteSchema = codeInputSchema.extend({
    displayName: nameSchema,
    studentName: nameSchema.nullish(),
});

export const saveClassSchema = z.object({
    classId: idSchema.nullish(),
    name: nameSchema,
    teacherIds: z.array(idSchema).max(CLASS_MAX_TEACHERS).optional(),
    meetingDays: weekdaysSchema.optional(),
    meetingTime: clockTimeSchema.nullish(),
    lateAfterMin: z.number().int().min(0).max(LATE_AFTER_MAX_MIN).optional(),
    requestId: requestIdSchema,
});

export const createInviteSchema = z
    .object({
        role: z.enum(ROLES),
        classId: idSchema.nullish(),
        studentId: idSchema.nullish(),
        days: z.number().int().min(1).max(INVITE_MAX_DAYS),
        uses: z.number().int().min(1).max(INVITE_MAX_USES).default(1),
        requestId: requestIdSchema,
    })
    .refine(({ studentId, role, uses }) => !studentId || (role === 'student' && uses === 1), {
        path: ['studentId'],
        error: 'studentId requires role "student" and uses 1',
    });

export const saveStudentSchema = z.object({
    studentId: idSchema.nullish(),
    name: nameSchema,
    guardianName: z.string().trim().max(NAME_MAX_LENGTH).optional(),
    guardianPhone: phoneSchema.optional(),
    classIds: z.array(idSchema).max(STUDENT_MAX_CLASSES).optional(),
    requestId: requestIdSchema,
});

export const moveStudentsSchema = z.object({
    studentIds: z.array(idSchema).min(1).max(CLASS_MAX_STUDENTS),
    fromClassId: idSchema,
    toClassId: idSchema,
});

export const mergeStudentsSchema = z
    .object({ sourceId: idSchema, targetId: idSchema })
    .refine(({ sourceId, targetId }) => sourceId !== targetId, 'sourceId must differ from targetId');

export const changeRoleSchema = memberInputSchema.extend({ role: z.enum(ROLES) });

export const assignClassesSchema = memberInputSchema.extend({
    classIds: z.array(idSchema).max(TEACHER_MAX_CLASSES),
});

/** `studentIds` names the login's students who leave with it. */
export const removeMemberSchema = memberInputSchema.extend({
    studentIds: z.array(idSchema).max(LOGIN_MAX_STUDENTS).optional(),
});

export const updateProfileSchema = z.object({ displayName: nameSchema });

export const deleteAccountSchema = z.object({ deletesInstitutions: z.boolean().default(false) });
