import cookie from "@fastify/cookie";
import helmet from "@fastify/helmet";
import Fastify, { LogController, type FastifyInstance } from "fastify";
import { sql } from "kysely";
import { newRequestId } from "../log.ts";
import type { Services } from "../services.ts";
import { closeConnectionsOnShutdown } from "./close-connections.ts";

const MAX_BODY_BYTES = 1024 * 1024;

/** To receive a request. The app gives an upload two minutes. */
const REQUEST_TIMEOUT_MS = 150_000;

/** An HTTP server with what every route shares, and the health check. */
export async function createApp({ database, log, publicUrl, trustedProxies }: Services): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    // Request lines are not logged: file links carry their signature in the address.
    logController: new LogController({ disableRequestLogging: true, requestIdLogLabel: "requestId" }),
    genReqId: newRequestId,
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });

  await app.register(cookie);
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A photo that waits to be sent is shown and read from the browser's own memory.
        imgSrc: ["'self'", "blob:", "data:"],
        // Older Safari does not count a WebSocket as 'self'.
        connectSrc: ["'self'", "blob:", "data:", publicUrl.replace(/^http/, "ws")],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: publicUrl.startsWith("https:") && { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
  closeConnectionsOnShutdown(app);

  app.get("/healthz", (_request, reply) =>
    sql`select 1`.execute(database.tenant).then(
      () => reply.send({ status: "ok" }),
      () => reply.code(503).send({ status: "The database does not answer." }),
    ),
  );
  return app;
}
