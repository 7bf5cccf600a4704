// The root of the code that loads after sign-in. Metro moves any module that two import() targets share
// into the first download, so every other import() must name data or a self-contained package.

// Starts hydration now, so that the first counter screen renders at the saved text size.
import './context/readingPreferencesStore';

export { default as SignedInApp } from './navigation/SignedInApp';
export { createSignedInServices } from './services/createSignedInServices';
