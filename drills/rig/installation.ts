import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { startProxy } from "./loopback-proxy.ts";
import { startMailServer } from "./mail-server.ts";
import { spawnServer } from "./server-process.ts";
import { STORAGES } from "./storage.ts";

export const SECRET = randomBytes(32).toString("hex");

async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const proxy = await startProxy(() => (host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }));
  const login = new URLSearchParams({ user, password: password ?? "" }).toString();
  return Object.assign(proxy, { url: `postgres://127.0.0.1:${proxy.port}/${database}?${login}` });
}

/** What an operator sets up around a database: storage, a mail server, and a load balancer before the servers. */
export async function startInstallation(databaseUrl: string, storageKind = "folder") {
  const processes = [];
  const servers = new Set();
  let turn = 0;
  const folder = await mkdtemp(join(tmpdir(), "hr-drill-"));
  const filesFolder = join(folder, "files");
  const storage = await STORAGES[storageKind](filesFolder);
  const mail = await startMailServer();
  const balancer = await startProxy(() => {
    const ports = [...servers].flatMap(({ port }) => port ?? []);
    return ports.length > 0 && { host: "127.0.0.1", port: ports[turn++ % ports.length] };
  });
  const proxies = [balancer];
  const url = `http://127.0.0.1:${balancer.port}`;

  const settings = {
    ...storage.settings,
    SECRET,
    PUBLIC_URL: url,
    HOST: "127.0.0.1",
    PORT: "0",
    SMTP_URL: mail.url,
    MAIL_FROM: "hr@example.com",
    FOUNDER_EMAIL: "founder@example.com",
    // With these two, a server calls no address outside the drill.
    RATE_FEED_URL: `${url}/no-rates`,
    SEND_PUSH: "false",
  };

  async function startServer(role = "all", ownSettings = {}) {
    const databaseLine = await startDatabaseProxy(databaseUrl);
    const started = spawnServer({ ...settings, ...ownSettings, ROLE: role, DATABASE_URL: databaseLine.url });
    proxies.push(databaseLine);
    processes.push(started);
    const port = await started.ready;
    const server = {
      port,
      databaseLine,
      url: `http://127.0.0.1:${port}`,
      kill: () => started.kill().then(() => servers.delete(server)),
    };
    servers.add(server);
    return server;
  }

  return {
    url,
    filesFolder,
    storage,
    mail,
    balancer,
    startServer,
    /** The messages that any server has logged under a request's id. */
    loggedFor: (id: string) =>
      processes.flatMap(({ log }) => log.filter(({ requestId }) => requestId === id).map(({ msg }) => msg)),
    async close() {
      await Promise.all(processes.map(({ kill }) => kill()));
      await Promise.all([...proxies, mail, storage].map((listener) => listener.close()));
      await rm(folder, { recursive: true });
      if (processes.some(({ hasCrashed }) => hasCrashed())) throw new Error("A server ended without being killed.");
    },
  };
}
