import type { Topics } from "@hr/rules/change-topics";
import type { Translated } from "@hr/rules/language";
import type { z } from "zod";
import type { Api } from "../api/create-api.ts";
import type { KeptFile } from "../device/device.ts";
import type { Format } from "../text/use-format.ts";

/** What the queue needs to know about one write. */
export interface WritePlan {
  send: (api: Api, write: { id: string; memberId: string }) => Promise<unknown>;
  describe: (format: Format) => Translated;
  /** The record that it changes. If it is refused, later writes that change or need that record wait. */
  changes?: string;
  needs?: string[];
  /** Files that are kept for this write, and removed with it. */
  files?: KeptFile[];
  /** When it fails, later writes that do not depend on it go ahead. A slow photo must not hold back a punch. */
  mayFallBehind?: boolean;
  /** If it names none, all that is on screen loads again once it is sent. */
  topics?: Topics;
  /** The screen on which it can be fixed. */
  path?: string;
}

/** A kind of write that works offline. */
export interface Command<Payload> {
  /** Stored with each write. A payload of a new shape takes a new name, as in `punch.2`. */
  name: string;
  payload: z.ZodType<Payload>;
  plan(payload: Payload): WritePlan;
  /** For each of its earlier names, what turns a payload that was stored under it into today's. */
  upgrades: Record<string, z.ZodType>;
}

export function defineCommand<Payload>(
  name: string,
  payload: z.ZodType<Payload>,
  plan: (payload: Payload) => WritePlan,
  upgrades: Command<Payload>["upgrades"] = {},
): Command<Payload> {
  return { name, payload, plan, upgrades };
}
