import { z } from 'zod';
import { STUDENT_MAX_CLASSES } from '../people/limits.js';
import { saveStudentSchema } from '../people/schemas.js';
import { nameSchema } from '../schemas.js';

export const ROSTER_MAX_ROWS = 5000;

const importedStudentSchema = saveStudentSchema
    .pick({ name: true, guardianName: true, guardianPhone: true })
    .extend({
        id: z.string().regex(/^import-[a-z0-9]{1,20}-\d{1,5}$/),
        classNames: z.array(nameSchema).max(STUDENT_MAX_CLASSES),
    });

const hasUniqueIds = (students) => new Set(students.map(({ id }) => id)).size === students.length;

export const importRosterSchema = z.object({
    students: z
        .array(importedStudentSchema)
        .min(1)
        .max(ROSTER_MAX_ROWS)
        .refine(hasUniqueIds, 'students must have unique ids'),
});
