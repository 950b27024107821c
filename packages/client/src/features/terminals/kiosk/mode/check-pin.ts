import { Refusal } from "@hr/rules/refusals/refusal";
import { findByPin, numberHashOf } from "@hr/rules/terminals/kiosk/credentials";
import { checkPinTries, recentWrongPins } from "@hr/rules/terminals/kiosk/wrong-pins";
import { z } from "zod";
import type { DurableStore } from "../../../../device/device.ts";
import type { KioskPerson, KioskState } from "./pairing.ts";

const KEY = "kiosk/wrong-pins";

const storedWrongPins = z.array(z.object({ numberHash: z.string(), at: z.coerce.date() }));

export interface NumberAndPin {
  number: string;
  pin: string;
}

/** Wrong tries are on disk, so a restart gives no new ones. An unknown number gets the same answers as a known one. */
export async function checkPin(
  storage: DurableStore,
  state: KioskState,
  { number, pin }: NumberAndPin,
): Promise<KioskPerson> {
  const now = new Date();
  const numberHash = numberHashOf(state.id, number);
  const wrongPins = storedWrongPins.parse(JSON.parse((await storage.get(KEY)) ?? "[]"));
  checkPinTries(wrongPins, numberHash, now);

  const person = findByPin(state, number, pin);
  if (person) return person;
  await storage.set(KEY, JSON.stringify([...recentWrongPins(wrongPins, now), { numberHash, at: now }]));
  throw new Refusal("PIN_WRONG");
}
