import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/** Stops the screen from locking, where the platform allows. Returns the function that undoes it. */
export function keepScreenAwake() {
    lockCount += 1;
    const tag = `rehal-${lockCount}`;
    const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => {
        activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
    };
}
