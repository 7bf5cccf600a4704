import './src/config/polyfills';
import { registerRootComponent } from 'expo';
import { createApp, createMissingSettingsApp } from './App';
import { readSettings } from './src/config/settings';
import { createServices } from './src/services/createServices';

const { settings, missingNames } = readSettings();

registerRootComponent(
    missingNames.length > 0 ? createMissingSettingsApp(missingNames) : createApp(createServices(settings)),
);
