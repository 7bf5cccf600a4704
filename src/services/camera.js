import { Camera } from 'expo-camera';
import { prepareQrDecoder } from './qrDecoder';

export { CameraView } from 'expo-camera';

/** Resolves to whether the camera can be used. Only `mayPrompt` lets it ask for the permission. */
export async function prepareCamera({ mayPrompt }) {
    const { granted } = await (mayPrompt
        ? Camera.requestCameraPermissionsAsync()
        : Camera.getCameraPermissionsAsync());
    if (granted) await prepareQrDecoder();
    return granted;
}
