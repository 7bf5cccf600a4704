/** A phone has no reload, and gives no event before it kills an app. */
export function useUnloadGuard() {}
