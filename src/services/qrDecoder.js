/** Phones decode QR codes natively, with nothing to load. */
export async function prepareQrDecoder() {}
