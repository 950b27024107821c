// How a kiosk knows people offline. Every hash includes the kiosk's id, so it is of no use at another kiosk.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { theOnly } from "../../imports/finders.ts";

export const BADGE_CODE_LENGTH = 32;
export const PIN_LENGTH = 6;
const HASH_LENGTH = 32;

/**
 * Whoever steals a kiosk can try all million PINs, however slow the hash. So it holds only three hexadecimal digits of
 * the hash, which about 240 PINs share. A guess at the keypad then passes one time in 4,096.
 */
const PIN_HASH_LENGTH = 3;

export interface Numbers {
  payrollNumber: string | null;
  /** What a card reader types. */
  badgeNumber: string | null;
}

interface Credentials extends Numbers {
  /** What the QR code of a printed badge holds. */
  badgeCode: string | null;
  pin: string | null;
}

export interface Hashes {
  badgeHash: string | null;
  cardHash: string | null;
  numberHash: string | null;
  pinHash: string | null;
}

interface KnownPeople<Person> {
  id: string;
  people: Person[];
}

/** The number that goes with a PIN. The keypad has only digits. */
export function keypadNumberOf({ payrollNumber, badgeNumber }: Numbers): string | null {
  return [payrollNumber, badgeNumber].find((number) => number !== null && /^\d+$/.test(number)) ?? null;
}

export function isBadgeCode(text: string): boolean {
  return text.length === BADGE_CODE_LENGTH && /^[\dA-F]+$/.test(text);
}

function hashOf(...parts: string[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts)))).slice(0, HASH_LENGTH);
}

/** Readers differ in letter case, and in how many zeros they put first. */
function plain(text: string): string {
  return text
    .trim()
    .toUpperCase()
    .replace(/^0+(?=.)/, "");
}

export function numberHashOf(kioskId: string, number: string): string {
  return hashOf(kioskId, "number", plain(number));
}

function pinHashOf(kioskId: string, number: string, pin: string): string {
  return hashOf(kioskId, "pin", plain(number), pin).slice(0, PIN_HASH_LENGTH);
}

export function hashesOf(kioskId: string, credentials: Credentials): Hashes {
  const { badgeCode, badgeNumber, pin } = credentials;
  const number = keypadNumberOf(credentials);
  return {
    badgeHash: badgeCode ? hashOf(kioskId, "badge", plain(badgeCode)) : null,
    cardHash: badgeNumber ? hashOf(kioskId, "card", plain(badgeNumber)) : null,
    numberHash: number && pin ? numberHashOf(kioskId, number) : null,
    pinHash: number && pin ? pinHashOf(kioskId, number, pin) : null,
  };
}

/** The camera takes no card number: anyone could make a QR code of a colleague's. */
export function findByBadge<Person extends Hashes>(kiosk: KnownPeople<Person>, code: string): Person | undefined {
  const hash = hashOf(kiosk.id, "badge", plain(code));
  return kiosk.people.find(({ badgeHash }) => badgeHash === hash);
}

/** A reader types a card's number, or a badge's code if it reads QR codes. */
export function findByReader<Person extends Hashes>(kiosk: KnownPeople<Person>, typed: string): Person | undefined {
  const hash = hashOf(kiosk.id, "card", plain(typed));
  return theOnly(kiosk.people.filter(({ cardHash }) => cardHash === hash)) ?? findByBadge(kiosk, typed);
}

export function findByPin<Person extends Hashes>(
  kiosk: KnownPeople<Person>,
  number: string,
  pin: string,
): Person | undefined {
  const numberHash = numberHashOf(kiosk.id, number);
  const pinHash = pinHashOf(kiosk.id, number, pin);
  return theOnly(kiosk.people.filter((person) => person.numberHash === numberHash && person.pinHash === pinHash));
}
