import { z } from 'zod';
import { idSchema } from '../schemas.js';

export const rebuildTotalsSchema = z.object({ classId: idSchema });
