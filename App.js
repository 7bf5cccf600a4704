import { useEffect } from 'react';
import AppShell from './src/components/common/AppShell';
import { ServicesContext } from './src/context/ServicesContext';
import './src/i18n/i18n';
import RootSwitch from './src/navigation/RootSwitch';
import MissingSettingsScreen from './src/screens/setup/MissingSettingsScreen';
import { enableOfflineStart } from './src/services/offlineStart';

/** `SignInFooter` is an optional component that an entry point adds below the sign-in form. */
export function createApp(services, { SignInFooter } = {}) {
    return function App() {
        useEffect(() => enableOfflineStart(), []);
        return (
            <ServicesContext value={services}>
                <AppShell>
                    <RootSwitch SignInFooter={SignInFooter} />
                </AppShell>
            </ServicesContext>
        );
    };
}

export function createMissingSettingsApp(missingNames) {
    return function MissingSettingsApp() {
        return (
            <AppShell>
                <MissingSettingsScreen missingNames={missingNames} />
            </AppShell>
        );
    };
}
