import { Buffer } from 'buffer';

export const encodeBase64 = bytes => Buffer.from(new Uint8Array(bytes)).toString('base64');
export const decodeBase64 = text => new Uint8Array(Buffer.from(text, 'base64'));
