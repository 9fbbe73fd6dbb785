import { strFromU8, strToU8 } from 'fflate';

// Hermes, browsers and Node have these, but React Native's types leave them out.
declare const atob: (base64: string) => string;
declare const btoa: (latin1: string) => string;

const LATIN1 = true;

export const asciiToBase64 = (text: string): string => btoa(text);

export const bytesToBase64 = (bytes: Uint8Array): string =>
  btoa(strFromU8(bytes, LATIN1));

export const base64ToBytes = (base64: string): Uint8Array<ArrayBuffer> =>
  strToU8(atob(base64), LATIN1);
