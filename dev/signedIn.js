// src/signedIn.js, connected to the emulators. A module runs once, and Firestore refuses a second
// connection after its first use.
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { host, ports } from './emulatorAddresses';

export * from '../src/signedIn';

connectFirestoreEmulator(getFirestore(), host, ports.firestore);
connectFunctionsEmulator(getFunctions(), host, ports.functions);
