import compress from "@fastify/compress";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { GraphQLError, parse } from "graphql";
import mercurius from "mercurius";
import { schema } from "../schema.ts";
import type { Runtime } from "../services.ts";
import { checkCost } from "./check-cost.ts";
import { formatError } from "./format-errors.ts";
import type { ApiRequest } from "./request.ts";

const MAX_DOCUMENT_LENGTH = 20_000;
const MAX_TOKENS = 2000;
const MAX_SOCKET_MESSAGE_BYTES = 4096;
const MAX_SUBSCRIPTIONS_PER_SOCKET = 10;
const COMPRESS_FROM_BYTES = 2048;

export async function graphqlRoutes(app: FastifyInstance, runtime: Runtime): Promise<void> {
  await app.register(compress, { threshold: COMPRESS_FROM_BYTES, globalDecompression: false });
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });

  await app.register(mercurius, {
    schema,
    jit: 1,
    graphql: { parseOptions: { maxTokens: MAX_TOKENS } },
    context: (http, reply) => ({ runtime, http, reply }),
    subscription: {
      context: (_socket, http) => ({ runtime, http }),
      keepAlive: 25_000,
      maxPayload: MAX_SOCKET_MESSAGE_BYTES,
    },
    errorFormatter: ({ data, errors }, { http }) => ({
      statusCode: 200,
      response: { data: data ?? null, errors: errors.map((error) => formatError(error, http)) },
    }),
  });
  limitDocuments(app);
  limitSubscriptions(app);
}

function limitDocuments({ graphql }: FastifyInstance): void {
  graphql.addHook("preParsing", async (_schema, source) => {
    if (source.length > MAX_DOCUMENT_LENGTH) {
      throw new GraphQLError(`A document may have at most ${MAX_DOCUMENT_LENGTH} characters.`);
    }
  });
  // Mercurius remembers a valid document, so this runs once for each.
  graphql.addHook("preValidation", async (_schema, document) => checkCost(schema, document));
}

function limitSubscriptions({ graphql }: FastifyInstance): void {
  const startedBySocket = new WeakMap<FastifyRequest, number>();
  graphql.addHook<ApiRequest>("preSubscriptionParsing", async (_schema, source, { http }) => {
    const started = (startedBySocket.get(http) ?? 0) + 1;
    startedBySocket.set(http, started);
    if (started > MAX_SUBSCRIPTIONS_PER_SOCKET) {
      throw new GraphQLError(`A socket may start at most ${MAX_SUBSCRIPTIONS_PER_SOCKET} subscriptions.`);
    }
    checkCost(schema, parse(source, { maxTokens: MAX_TOKENS }));
  });
}
