import { EventEmitter } from "node:events";
import type { FastifyBaseLogger } from "fastify";
import pg from "pg";
import { CHANNEL, type Announcement } from "./announce.ts";
import { pacedTurns } from "./paced-turns.ts";

const RECONNECT_MS = 1000;
const RECONNECTED = "reconnected";
/** At this pace, apps that load again take a small part of a server. */
const TURN_MS = 50;

interface Listener {
  onChange: (announcement: Announcement) => void;
  /** Whatever was announced while the connection was down is gone. */
  onReconnect: () => void;
}

export interface LiveUpdates {
  /** Returns the function that stops it. */
  listen: (audiences: string[], listener: Listener) => () => void;
  /** For how long nothing can have been announced to these audiences. */
  quietMs: (audiences: string[]) => number;
  /** Spreads out what would reach every open app at once. Returns the function that gives up the turn. */
  takeTurn: (callback: () => void) => () => void;
  close: () => Promise<void>;
}

/** Hears the changes that any server on this database announces. */
export async function startLiveUpdates(config: pg.ClientConfig, log: FastifyBaseLogger): Promise<LiveUpdates> {
  const changes = new EventEmitter().setMaxListeners(0);
  const announcedAt = new Map<string, number>();
  const turns = pacedTurns(TURN_MS);
  let listeningSince = Infinity;
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on("notification", ({ payload = "" }) => hear(JSON.parse(payload)));
    client.on("error", reportLoss);
    client.once("end", () => {
      listeningSince = Infinity;
      if (!closed) retry = setTimeout(() => void connect().catch(reportLoss), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    listeningSince = performance.now();
    changes.emit(RECONNECTED);
  }

  function hear(announcement: Announcement): void {
    announcedAt.set(announcement.audience, performance.now());
    changes.emit(announcement.audience, announcement);
  }

  function reportLoss(): void {
    log.warn("The connection for live updates is down.");
  }

  await connect();
  return {
    listen(audiences, { onChange, onReconnect }) {
      for (const audience of audiences) changes.on(audience, onChange);
      changes.on(RECONNECTED, onReconnect);
      return () => {
        for (const audience of audiences) changes.off(audience, onChange);
        changes.off(RECONNECTED, onReconnect);
      };
    },
    quietMs(audiences) {
      const since = Math.max(listeningSince, ...audiences.map((audience) => announcedAt.get(audience) ?? 0));
      return Math.max(0, performance.now() - since);
    },
    takeTurn: turns,
    close() {
      closed = true;
      clearTimeout(retry);
      return client.end();
    },
  };
}
