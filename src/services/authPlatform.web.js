export { browserLocalPersistence as authPersistence } from 'firebase/auth';

export function getContinueUrl() {
    return `${window.location.origin}/`;
}
