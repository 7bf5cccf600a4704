import './src/config/polyfills';
import { registerRootComponent } from 'expo';
import { createApp, createMissingSettingsApp } from './App';
import { readSettings } from './src/config/settings';
import { defineBackgroundSync } from './src/context/defineBackgroundSync';
import { createServices } from './src/services/createServices';

const { settings, missingNames } = readSettings();

if (missingNames.length > 0) {
    registerRootComponent(createMissingSettingsApp(missingNames));
} else {
    const services = createServices(settings, {
        importAuthModule: () => import('./src/services/auth'),
        importSignedInModule: () => import('./src/signedIn'),
    });
    defineBackgroundSync(services);
    registerRootComponent(createApp(services));
}
