/** A phone reads QR codes with the system's own decoder, which needs no preparing. */
export async function prepareDecoder(): Promise<void> {}
