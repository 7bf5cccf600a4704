// The phone's PushGateway, on local notifications. docs/notifications.md describes the interface.
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import i18n from '../i18n/i18n';

const CHANNEL_IDS = ['activity', 'announcement', 'due', 'prayer', 'remembrance'];
const EXACT_ALARM_MIN_API_LEVEL = 31;

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
});

function createChannel(channelId) {
    return Notifications.setNotificationChannelAsync(channelId, {
        name: i18n.t(`notifications.channels.${channelId}`),
        importance: Notifications.AndroidImportance.HIGH,
    });
}

export async function register({ mayPrompt }) {
    // Android 13 shows its prompt only once a channel exists.
    if (Platform.OS === 'android') await Promise.all(CHANNEL_IDS.map(createChannel));
    const { granted, canAskAgain } = await (mayPrompt
        ? Notifications.requestPermissionsAsync()
        : Notifications.getPermissionsAsync());
    if (granted) return 'granted';
    // Android 13 reports the status "denied" before it has ever asked, so only canAskAgain is reliable.
    return canAskAgain ? 'prompt' : 'denied';
}

export async function schedule({ id, title, body, at, channelId, target, isSilent = false }) {
    const dateTrigger = { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId };
    await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: !isSilent, data: { target } },
        trigger: at === null ? { channelId } : dateTrigger,
    });
}

export async function cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
}

export async function cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
}

export function onReceive(listener) {
    function handleResponse(response) {
        // The native module would otherwise report this tap to every later subscriber.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data?.target);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
}

/** Null where reminders are punctual without a further permission. */
export const openAlarmSettings =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL
        ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
        : null;
