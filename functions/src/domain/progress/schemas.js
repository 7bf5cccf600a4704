import { z } from 'zod';
import { idSchema } from '../schemas.js';

/** `cursor` is the previous call's `nextCursor`, which is a student id. */
export const rebuildTotalsSchema = z.object({ classId: idSchema, cursor: idSchema.nullish() });
