import { setTimeout } from "node:timers/promises";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { TrackerService } from "@hr/rules/timesheets/tracker";
import { Agent } from "undici";
import { guardedConnector } from "./address-guard.ts";
import { readClockify } from "./clockify.ts";
import type { Connector } from "./connector.ts";
import { readHarvest } from "./harvest.ts";
import { readKimai } from "./kimai.ts";
import { readToggl } from "./toggl.ts";
import { trackerHttp } from "./tracker-http.ts";
import type { Trackers } from "./trackers.ts";

const CONNECTORS: Record<TrackerService, Connector> = {
  kimai: readKimai,
  clockify: readClockify,
  toggl: readToggl,
  harvest: readHarvest,
};

const SILENCE_MS = 30_000;
const MAX_REPLY_BYTES = 20 * 1024 * 1024;
const MAX_ENTRIES = 500_000;

interface Options {
  allowPrivateNetworks: boolean;
  /** Harvest wants to know who calls. */
  publicUrl: string;
  /** Resolves after that time, or as soon as the signal aborts. */
  sleep?: (milliseconds: number, signal: AbortSignal) => Promise<void>;
}

async function sleepOnTimer(milliseconds: number, signal: AbortSignal): Promise<void> {
  await Promise.allSettled([setTimeout(milliseconds, undefined, { signal })]);
}

/** The four services, over their own APIs. */
export function httpTrackers({ allowPrivateNetworks, publicUrl, sleep = sleepOnTimer }: Options): Trackers {
  const userAgent = `HR timesheets (${publicUrl})`;
  const dispatcher = new Agent({
    connect: guardedConnector(allowPrivateNetworks),
    headersTimeout: SILENCE_MS,
    bodyTimeout: SILENCE_MS,
    maxResponseSize: MAX_REPLY_BYTES,
  });

  return {
    async *read(connection, query) {
      const { period, signal } = query;
      const http = trackerHttp({ dispatcher, userAgent, signal, wait: (seconds) => sleep(seconds * 1000, signal) });
      const address = connection.address.replace(/\/+$/, "");

      // An entry that is added meanwhile pushes others on to the next page, where they come again.
      const seen = new Set<string | number>();
      for await (const page of CONNECTORS[connection.service](http, { ...connection, address }, query)) {
        const unseen = page.filter(({ id }) => !seen.has(id));
        for (const { id } of unseen) seen.add(id);
        if (seen.size > MAX_ENTRIES) throw new Refusal("TRACKER_NONSENSE");
        yield unseen
          .filter(({ date }) => period.start <= date && date <= period.end)
          .map(({ id: _id, ...time }) => time);
      }
    },
  };
}
