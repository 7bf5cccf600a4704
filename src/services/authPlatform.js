import { getReactNativePersistence } from 'firebase/auth';
import { deviceStorage } from './deviceStorage';

export const authPersistence = getReactNativePersistence(deviceStorage);

/** Firebase continues only to an https address, so a phone's link goes through the hand-over page. */
export function getContinueUrl(settings, language) {
    return `${settings.handoverUrl}?language=${language}`;
}
