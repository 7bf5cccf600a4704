import '../src/config/polyfills';
import { registerRootComponent } from 'expo';
import { createApp } from '../App';
import { createEmulatorServices } from './createEmulatorServices';
import DevSignInPanel from './DevSignInPanel';

registerRootComponent(createApp(createEmulatorServices(), { SignInFooter: DevSignInPanel }));
