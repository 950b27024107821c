import type { FastifyInstance } from "fastify";
import mercurius from "mercurius";
import { schema } from "../schema.ts";
import type { Runtime } from "../services.ts";
import { formatError } from "./format-errors.ts";

export async function graphqlRoutes(app: FastifyInstance, runtime: Runtime): Promise<void> {
  await app.register(mercurius, {
    schema,
    jit: 1,
    context: (http, reply) => ({ runtime, http, reply }),
    subscription: { context: (_socket, http) => ({ runtime, http }), keepAlive: 25_000 },
    errorFormatter: ({ data, errors }) => ({
      statusCode: 200,
      response: { data: data ?? null, errors: errors.map((error) => formatError(error, runtime.log)) },
    }),
  });
}
