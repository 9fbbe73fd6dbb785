import { strFromU8, strToU8 } from 'fflate';

// Hermes, browsers and Node have these, but React Native's types leave them out.
declare const atob: (base64: string) => string;
declare const btoa: (byteString: string) => string;

const LATIN1 = true;

/** A byte string has one character per byte. ASCII text is one already. */
export const bytesToByteString = (bytes: Uint8Array): string =>
  strFromU8(bytes, LATIN1);

export const utf8ByteString = (text: string): string =>
  bytesToByteString(strToU8(text));

export const byteStringToBase64 = (byteString: string): string =>
  btoa(byteString);

export const bytesToBase64 = (bytes: Uint8Array): string =>
  btoa(bytesToByteString(bytes));

export const base64ToBytes = (base64: string): Uint8Array<ArrayBuffer> =>
  strToU8(atob(base64), LATIN1);
