import { getTestPorts, PROJECT_ID } from '../emulators/ports.js';
import { getEmail } from './school.js';

export function getFunctionUrl(name) {
    return `http://127.0.0.1:${getTestPorts().functions}/${PROJECT_ID}/us-central1/${name}`;
}

/** The Functions emulator accepts an unsigned ID token. */
function createIdToken(userId) {
    const encodePart = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
    const claims = { sub: userId, email: getEmail(userId), email_verified: true };
    return `${encodePart({ alg: 'none', typ: 'JWT' })}.${encodePart(claims)}.`;
}

/** Calls a function through the Functions emulator, as a phone does. */
export async function callOverHttp(name, userId, data) {
    const response = await fetch(getFunctionUrl(name), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${createIdToken(userId)}` },
        body: JSON.stringify({ data }),
    });
    const { result, error } = await response.json();
    if (error) throw Object.assign(new Error(`${name} failed: ${error.message}`), { status: error.status });
    return result;
}
