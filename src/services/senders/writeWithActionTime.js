import { getErrorCode } from '../../utils/describeError';

// An item sent this soon after it was queued takes the server's time, whatever the phone's clock says.
const ONLINE_SEND_WINDOW_MS = 20_000;

export function isSentPromptly({ queuedAt }) {
    return Math.abs(Date.now() - queuedAt) < ONLINE_SEND_WINDOW_MS;
}

/** Calls `write` with `time`, and again with the server's time if the rules deny it. */
export async function writeWithTime({ backend }, time, write) {
    try {
        await write(time);
    } catch (error) {
        if (getErrorCode(error) !== 'permission-denied') throw error;
        // The rules deny an impossible time, which a phone with a wrong clock produces.
        await write(backend.serverTime);
    }
}

/** Calls `write` with the time at which the user acted: the server's if online, and otherwise the phone's. */
export function writeWithActionTime(context, write) {
    const time = isSentPromptly(context) ? context.backend.serverTime : context.queuedAt;
    return writeWithTime(context, time, write);
}
