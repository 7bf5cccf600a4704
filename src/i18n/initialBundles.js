import * as signedIn from './en/signedInBundle';
import * as signIn from './en/signInBundle';

export const INITIAL_BUNDLES = { signIn, signedIn };
