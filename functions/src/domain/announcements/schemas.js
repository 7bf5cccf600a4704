import { z } from 'zod';
import { idSchema, titleSchema } from '../schemas.js';

export const ANNOUNCEMENT_BODY_MAX_LENGTH = 4000;

export const announcementFormSchema = z.object({
    title: titleSchema,
    body: z.string().trim().min(1).max(ANNOUNCEMENT_BODY_MAX_LENGTH),
    audience: z.string('announcements.editor.chooseAudience'),
});

export const withdrawAnnouncementSchema = z.object({ announcementId: idSchema });
