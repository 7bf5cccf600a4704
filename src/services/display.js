import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

let wakeLockCount = 0;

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

/** Stops the screen from locking, where the platform allows. Returns the function that undoes it. */
export function keepScreenAwake() {
    wakeLockCount += 1;
    const tag = `rehal-${wakeLockCount}`;
    const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => {
        activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
    };
}

function queueBrightnessChange(changeBrightness) {
    pendingChange = pendingChange.then(() => Promise.allSettled([changeBrightness()]));
}

/** keepScreenAwake, at full brightness. */
export function keepScreenBright() {
    const releaseWakeLock = keepScreenAwake();
    queueBrightnessChange(raiseBrightness);
    return () => {
        releaseWakeLock();
        queueBrightnessChange(restoreBrightness);
    };
}
