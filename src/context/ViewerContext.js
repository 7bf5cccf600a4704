import { createContext, useContext } from 'react';

export const ViewerContext = createContext(null);

/**
 * Whose screens are showing: { key, view, studentId, userId, membership, institutionId, institution, timezone }.
 * `view` is 'student', 'teacher' or 'admin'. A teacher looking at their own child has the view 'student'.
 */
export function useViewer() {
    return useContext(ViewerContext);
}
