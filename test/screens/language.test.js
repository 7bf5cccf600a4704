import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { createApp } from '../../App';
import { usePreferencesStore } from '../../src/context/preferencesStore';
import { syncInBackground } from '../../src/context/syncInBackground';
import { createDeviceServices } from './support/deviceServices';
import { setSavedLanguage } from './support/language';
import { buildNotice, buildPrayerMonth } from './support/notificationRecords';
import { answerDialog, flushUpdates, renderApp } from './support/renderApp';
import { listTitles, renderNotifyingApp, waitForDelivery } from './support/renderNotifyingApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => {
    const getLocalesMock = jest.fn();
    return { getLocales: getLocalesMock, useLocales: getLocalesMock };
});

const ISHA_REMINDER = { preferences: { prayer: true }, records: { prayerTimes: [buildPrayerMonth(1)] } };

const setDeviceLanguage = (languageCode) => getLocales.mockReturnValue([{ languageCode }]);

async function renderSignIn() {
    const App = createApp(createDeviceServices());
    render(<App />);
    await flushUpdates();
}

async function chooseArabic({ role, isConfirmed }) {
    fireEvent.press(screen.getByRole(role, { name: 'العربية' }));
    await answerDialog(isConfirmed);
}

beforeEach(() => {
    setSavedLanguage('system');
    setDeviceLanguage('en');
    reloadAppAsync.mockClear();
    jest.spyOn(I18nManager, 'allowRTL').mockClear();
    jest.spyOn(I18nManager, 'forceRTL').mockClear();
});

describe('at start-up', () => {
    test('the language follows the device', async () => {
        setDeviceLanguage('ar');
        await renderSignIn();
        expect(screen.getByLabelText('البريد الإلكتروني')).toBeOnTheScreen();
    });

    test('a layout that already matches causes no restart', async () => {
        setSavedLanguage('ar');
        await renderSignIn();
        expect(reloadAppAsync).not.toHaveBeenCalled();
    });

    test('a restart that does not change the direction is not repeated', async () => {
        setDeviceLanguage('ar');
        await renderSignIn();
        screen.unmount();
        await renderSignIn();
        expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    });

    test('English on a phone set to Urdu restarts left to right', async () => {
        setDeviceLanguage('ur');
        I18nManager.isRTL = true;
        await renderSignIn();
        expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(false);
        expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    });
});

describe('choosing Arabic', () => {
    test('works before sign-in', async () => {
        await renderSignIn();
        await chooseArabic({ role: 'button', isConfirmed: true });
        expect(screen.getByLabelText('البريد الإلكتروني')).toBeOnTheScreen();
    });

    test('in Profile restarts the app right to left', async () => {
        await renderApp({ userId: 'teacher', path: 'profile' });
        await chooseArabic({ role: 'radio', isConfirmed: true });
        expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
        expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    });

    test('changes nothing if the restart is declined', async () => {
        await renderApp({ userId: 'teacher', path: 'profile' });
        await chooseArabic({ role: 'radio', isConfirmed: false });
        expect(usePreferencesStore.getState().languageMode).toBe('system');
        expect(reloadAppAsync).not.toHaveBeenCalled();
    });

    test('replans the pending reminders', async () => {
        const { pushGateway } = await renderNotifyingApp({ ...ISHA_REMINDER, path: 'profile' });
        await chooseArabic({ role: 'radio', isConfirmed: true });
        await waitForDelivery();
        expect(listTitles(pushGateway.listPending())).toEqual(['صلاة العشاء بعد 10 دقائق']);
    });
});

test('the background task shows a notice in the saved language', async () => {
    const app = await renderNotifyingApp();
    app.closeApp();
    setSavedLanguage('ar');
    app.backend.setRecords('notices', [
        buildNotice({
            titleKey: 'memorisation.notices.title',
            bodyKey: 'memorisation.notices.verified',
            values: { surahNumber: 67, count: 2 },
        }),
    ]);
    app.auth.watchUser.mockImplementation((listener) => {
        listener({ userId: 'student' });
        return jest.fn();
    });

    await syncInBackground(app);

    expect(app.pushGateway.shownNotifications).toMatchObject([
        { title: 'تم تقييم سورة الملك', body: 'اعتُمدت آيتان' },
    ]);
});
