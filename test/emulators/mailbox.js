import { PROJECT_ID } from './ports.js';

/** The newest sign-in link that the Auth emulator would have mailed to `email`, or null. */
export async function fetchSignInLink(authOrigin, email) {
    const response = await fetch(`${authOrigin}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    const { oobCodes } = await response.json();
    return oobCodes.findLast((oobCode) => oobCode.email === email)?.oobLink ?? null;
}
