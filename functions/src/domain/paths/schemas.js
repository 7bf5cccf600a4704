import { z } from 'zod';
import { listUnique } from '../arrays.js';
import { passageSchema } from '../memorisation/schemas.js';
import { compositeIdSchema, idSchema, titleSchema } from '../schemas.js';
import { CHOSEN_STUDENTS_MAX_COUNT, taskContentSchema } from '../tasks/schemas.js';

export const PATH_MAX_STEP_COUNT = 40;
export const STEP_MAX_DAYS_ALLOWED = 90;

export const stepSchema = taskContentSchema.extend({
    id: idSchema,
    // Null and 0 both mean no time limit.
    daysAllowed: z.number().int().min(0).max(STEP_MAX_DAYS_ALLOWED).nullish(),
    passage: passageSchema.nullish(),
});

export const pathSchema = z.object({
    title: titleSchema,
    steps: z
        .array(stepSchema)
        .min(1)
        .max(PATH_MAX_STEP_COUNT)
        .refine((steps) => listUnique(steps.map((step) => step.id)).length === steps.length),
});

/** The rules cannot loop over a path's steps, so every reader checks them. */
export function isValidPath(path) {
    return pathSchema.safeParse(path).success;
}

export const enrolInPathSchema = z.object({
    pathId: idSchema,
    classId: idSchema,
    studentIds: z.array(idSchema).min(1).max(CHOSEN_STUDENTS_MAX_COUNT).nullish(),
});
export const stopEnrolmentSchema = z.object({ enrolmentId: compositeIdSchema });
export const takeOverPathSchema = z.object({ pathId: idSchema });
