export function useHijriDate() {
    return null;
}
