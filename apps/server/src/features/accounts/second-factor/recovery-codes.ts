import { hash, randomInt } from "node:crypto";

/** Without I, O, 0 and 1, which are mistaken for each other. */
const SIGNS = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";

/** Four groups of four signs, which is 80 random bits. */
export function newRecoveryCode(): string {
  const group = (): string => Array.from({ length: 4 }, () => SIGNS[randomInt(SIGNS.length)]).join("");
  return Array.from({ length: 4 }, group).join("-");
}

/** A code is too long to be found from its hash. With no key in it, it still works after the server's secret changes. */
export function hashRecoveryCode(code: string): string {
  return hash("sha256", code.replaceAll("-", ""));
}
