/** A phone decodes barcodes itself. */
export const prepareDecoder = (): Promise<void> => Promise.resolve();
