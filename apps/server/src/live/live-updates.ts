import { EventEmitter } from "node:events";
import type { FastifyBaseLogger } from "fastify";
import pg from "pg";
import { CHANNEL } from "./announce.ts";

const RECONNECT_MS = 1000;
const EVERYONE = "everyone";

export interface LiveUpdates {
  /** Calls back at each change for one of the audiences. Returns the function that stops it. */
  listen: (audiences: string[], onChange: (audience: string) => void) => () => void;
  close: () => Promise<void>;
}

/** Hears the changes that any server on this database announces. */
export async function startLiveUpdates(config: pg.ClientConfig, log: FastifyBaseLogger): Promise<LiveUpdates> {
  const changes = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on("notification", ({ payload = "" }) => changes.emit(payload, payload));
    client.on("error", reportLoss);
    client.once("end", () => {
      if (!closed) retry = setTimeout(() => void connect().catch(reportLoss), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // Whatever was announced while the connection was down is gone, so everyone loads again.
    changes.emit(EVERYONE, EVERYONE);
  }

  function reportLoss(): void {
    log.warn("The connection for live updates is down.");
  }

  await connect();
  return {
    listen(audiences, onChange) {
      const names = [...audiences, EVERYONE];
      for (const name of names) changes.on(name, onChange);
      return () => {
        for (const name of names) changes.off(name, onChange);
      };
    },
    close() {
      closed = true;
      clearTimeout(retry);
      return client.end();
    },
  };
}
