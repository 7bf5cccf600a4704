import { MINUTE_MS } from '../time.js';

// A class's roster and each of its months are single documents, and a document holds 1 MiB.
export const CLASS_MAX_STUDENTS = 300;
export const ROSTER_MAX_ENTRIES = 3000;
export const CLASS_MAX_TEACHERS = 20;

// These bound a membership's access lists, and so the listeners that one login opens.
export const STUDENT_MAX_CLASSES = 10;
export const LOGIN_MAX_STUDENTS = 12;
export const TEACHER_MAX_CLASSES = 60;
export const INSTITUTION_MAX_CLASSES = 500;

export const LOGIN_MAX_CREATED_INSTITUTIONS = 10;

export const WRONG_GUESS_MAX_COUNT = 10;
export const WRONG_GUESS_WINDOW_MS = 15 * MINUTE_MS;
