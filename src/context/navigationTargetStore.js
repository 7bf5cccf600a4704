import { z } from 'zod';
import { create } from 'zustand';

const targetSchema = z.object({
    viewerKeys: z.array(z.string()),
    route: z.object({ name: z.string(), params: z.record(z.string(), z.unknown()).optional() }),
});

/** The screen that is waiting to open, and the viewers for whom it may. It outlives a switch of viewer. */
export const useNavigationTargetStore = create(() => ({ target: null }));

/** Ignores a malformed `target`, which can come from a URL or from another release's notification. */
export function openTarget(target) {
    useNavigationTargetStore.setState({ target: targetSchema.safeParse(target).data ?? null });
}

export function clearTarget() {
    useNavigationTargetStore.setState({ target: null });
}
