import { addMinutes } from "@hr/rules/calendar/instants";
import { z } from "zod";
import type { Services } from "../services.ts";
import { isSameSignature, keyFor, sign } from "../signing.ts";

const LINK_MINUTES = 15;

type Method = "GET" | "PUT";

const linkQuery = z.object({ name: z.string(), expires: z.string(), signature: z.string() });

function signedLink({ secret, clock }: Services, method: Method, key: string, name: string): string {
  const expires = String(addMinutes(clock(), LINK_MINUTES).getTime());
  const signature = sign(keyFor(secret, "file"), [method, key, name, expires]);
  return `/files/${key}?${new URLSearchParams({ name, expires, signature }).toString()}`;
}

/** A path on this server that gives the file for 15 minutes. The name's extension decides its media type. */
export function downloadLink(services: Services, key: string, fileName: string): string {
  return signedLink(services, "GET", key, fileName);
}

export function uploadLink(services: Services, key: string): string {
  return signedLink(services, "PUT", key, "");
}

export function isValidLink({ secret, clock }: Services, method: string, key: string, query: unknown): boolean {
  const { data } = linkQuery.safeParse(query);
  if (!data) return false;
  const expected = sign(keyFor(secret, "file"), [method, key, data.name, data.expires]);
  return isSameSignature(data.signature, expected) && clock().getTime() < Number(data.expires);
}
