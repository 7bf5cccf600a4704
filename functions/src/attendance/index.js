export { issueCards } from './cards.js';
export { closeForgottenSessions } from './closeForgottenSessions.js';
export { issueQrToken } from './issueQrToken.js';
export { scanCard, scanQr } from './scan.js';
export { endSession, restoreSession, voidSession } from './sessionCalls.js';
export { onMarkCreated, onSessionCreated } from './triggers.js';
