// A browser downloads the signed-in bundle together with the signed-in code.
import * as signIn from './en/signInBundle';

export const INITIAL_BUNDLES = { signIn };
