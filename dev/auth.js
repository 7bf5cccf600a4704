// src/services/auth.js, connected to the emulator.
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { createAuthService as createRealAuthService } from '../src/services/auth';
import { getOrigin } from './emulatorAddresses';

export function createAuthService(firebaseApp, settings) {
    const service = createRealAuthService(firebaseApp, settings);
    connectAuthEmulator(getAuth(firebaseApp), getOrigin('auth'), { disableWarnings: true });
    return service;
}
