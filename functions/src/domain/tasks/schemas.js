import { z } from 'zod';
import { compositeIdSchema, idSchema, titleSchema } from '../schemas.js';

export const TASK_TYPES = ['reading', 'memorisation', 'written', 'practice'];
export const DESCRIPTION_MAX_LENGTH = 2000;
export const NOTE_MAX_LENGTH = 2000;
const FEEDBACK_MAX_LENGTH = 1000;
export const TASK_MAX_POINTS = 100;
export const CHOSEN_STUDENTS_MAX_COUNT = 300;
export const REVIEW_MAX_ASSIGNMENT_COUNT = 300;

/** The fields that a task and a path step share. */
export const taskContentSchema = z.object({
    title: titleSchema,
    description: z.string().trim().max(DESCRIPTION_MAX_LENGTH),
    type: z.enum(TASK_TYPES),
    points: z.number().int().min(0).max(TASK_MAX_POINTS),
});

export const submissionSchema = z.object({ note: z.string().trim().max(NOTE_MAX_LENGTH) });

const assignmentIdsSchema = z.array(compositeIdSchema).min(1).max(REVIEW_MAX_ASSIGNMENT_COUNT);
const feedbackSchema = z.string().trim().max(FEEDBACK_MAX_LENGTH);

export const feedbackFormSchema = z.object({ feedback: feedbackSchema });
export const approveAssignmentSchema = z.object({
    assignmentIds: assignmentIdsSchema,
    feedback: feedbackSchema.nullish(),
});
export const returnAssignmentSchema = z.object({
    assignmentIds: assignmentIdsSchema,
    feedback: feedbackSchema.min(1, 'tasks.validation.feedbackRequired'),
});
export const revokeApprovalSchema = z.object({ assignmentIds: assignmentIdsSchema });
export const deleteDailyCopySchema = z.object({ taskId: idSchema });

export const takeOverTasksSchema = z.object({ classId: idSchema, authorId: idSchema });
