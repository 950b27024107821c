import type { FastifyInstance, FastifyRequest } from "fastify";
import { Histogram, type Registry } from "prom-client";

const operations = new WeakMap<FastifyRequest, string>();

/** Takes the name of a field of the schema. An operation's own name is the caller's to choose, and so is no label. */
export function noteOperation(request: FastifyRequest, field: string): void {
  if (!operations.has(request)) operations.set(request, field);
}

export function measureRequests(app: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: "hr_request_duration_seconds",
    help: "Answered requests, by the route's pattern and the first root field of a GraphQL request.",
    labelNames: ["route", "operation", "status"],
    buckets: [0.01, 0.03, 0.1, 0.3, 1, 3, 10],
    registers: [registry],
  });
  app.addHook("onResponse", (request, reply, done) => {
    const route = request.routeOptions.url ?? "other";
    const operation = operations.get(request) ?? "";
    durations.observe({ route, operation, status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });
}
