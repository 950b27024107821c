import { CompactEncrypt, compactDecrypt } from "jose";

/** Encrypts a text, so that nobody without the key can read or change it. */
export function seal(key: Buffer, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text)).setProtectedHeader({ alg: "dir", enc: "A256GCM" }).encrypt(key);
}

/** Null for what this key did not seal, as after the operator has changed the server's secret. */
export function unseal(key: Buffer, sealed: string): Promise<string | null> {
  return compactDecrypt(sealed, key, { keyManagementAlgorithms: ["dir"] }).then(
    ({ plaintext }) => Buffer.from(plaintext).toString(),
    () => null,
  );
}
