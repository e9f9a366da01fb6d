/** Phones decode QR codes themselves. */
export async function loadQrDecoder(): Promise<void> {}
