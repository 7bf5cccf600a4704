/** A closed page runs no code. */
export const backgroundTask = null;
