// Where Node's Buffer exists, @exodus/bytes trusts the global TextDecoder, but Expo's is UTF-8 only.
// Phones have no Buffer, so the library is loaded without one and takes the same path as on a phone.
const { Buffer: NodeBuffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = NodeBuffer;
