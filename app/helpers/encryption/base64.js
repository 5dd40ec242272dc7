/* global Buffer */

// On a phone, react-native-quick-crypto installs the global `Buffer`, whose base64 codec is native.

export const encodeBase64 = bytes => Buffer.from(new Uint8Array(bytes).buffer).toString('base64');
export const decodeBase64 = text => new Uint8Array(Buffer.from(text, 'base64'));
