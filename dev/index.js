import '../src/config/polyfills';
import { registerRootComponent } from 'expo';
import { createApp } from '../App';
import { defineBackgroundSync } from '../src/context/defineBackgroundSync';
import { createEmulatorServices } from './createEmulatorServices';
import DevSignInPanel from './DevSignInPanel';

const services = createEmulatorServices();

defineBackgroundSync(services);
registerRootComponent(createApp(services, { SignInFooter: DevSignInPanel }));
