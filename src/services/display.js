import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

const KEEP_AWAKE_TAG = 'rehal-qr';

// Changes run in order, so that a second visit cannot record full brightness as the level to restore.
let pendingChange = Promise.resolve();
let previousBrightness = null;

async function raiseBrightness() {
    previousBrightness = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
}

async function restoreBrightness() {
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else if (previousBrightness !== null) await Brightness.setBrightnessAsync(previousBrightness);
}

/** Keeps the screen awake and bright, where the platform allows. Returns the function that undoes it. */
export function keepScreenBright() {
    pendingChange = pendingChange.then(() =>
        Promise.allSettled([activateKeepAwakeAsync(KEEP_AWAKE_TAG), raiseBrightness()]),
    );
    return () => {
        pendingChange = pendingChange.then(() =>
            Promise.allSettled([deactivateKeepAwake(KEEP_AWAKE_TAG), restoreBrightness()]),
        );
    };
}
