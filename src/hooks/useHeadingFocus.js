/** VoiceOver and TalkBack move to a new screen by themselves, so a phone needs no ref. */
export function useHeadingFocus() {
    return null;
}
