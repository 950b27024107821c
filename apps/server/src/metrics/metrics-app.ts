import Fastify, { type FastifyInstance } from "fastify";
import { collectDefaultMetrics, Registry } from "prom-client";
import type { Database } from "../database/database.ts";
import { failedMail, graphqlErrors, sentMail } from "./counters.ts";
import { measureJobs, measurePools } from "./database.ts";
import { measureRequests } from "./requests.ts";

/**
 * An HTTP server of its own, so that the public port has no way to it. Make it before the public one listens.
 * It closes with the public one.
 */
export function createMetricsApp(publicApp: FastifyInstance, database: Database): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(graphqlErrors);
  registry.registerMetric(sentMail);
  registry.registerMetric(failedMail);
  measureRequests(publicApp, registry);
  measurePools(database, registry);
  const readJobs = measureJobs(database, registry);

  const app = Fastify({ forceCloseConnections: true });
  app.get("/metrics", async (_request, reply) => {
    await readJobs();
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  publicApp.addHook("onClose", () => app.close());
  return app;
}
