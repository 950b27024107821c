import { hash } from "node:crypto";
import { defaultFieldResolver, type GraphQLObjectType, type GraphQLResolveInfo, type GraphQLSchema } from "graphql";
import { admitKey } from "../context/api-key.ts";
import { noteOperation } from "../metrics/requests.ts";
import { keyTokenOf, type ApiRequest } from "./request.ts";

const KEY_HEADER = "idempotency-key";
const REVISION_HEADER = "x-revision";

/**
 * Prepares what every query and mutation is given: its arguments, and for a mutation its attempt and revision.
 * An API key is checked here, so it reaches no resolver that its permissions do not name.
 */
export function wrapRootFields(schema: GraphQLSchema): GraphQLSchema {
  wrapFields(schema.getQueryType(), (request) => ({ ...request, isRead: true }));
  wrapFields(schema.getMutationType(), (request, info) => ({
    ...request,
    attemptId: attemptIdOf(request, info),
    revision: revisionOf(request),
  }));
  return schema;
}

function wrapFields(
  type: GraphQLObjectType | null | undefined,
  prepare: (request: ApiRequest, info: GraphQLResolveInfo) => ApiRequest,
): void {
  for (const field of Object.values(type?.getFields() ?? {})) {
    const { resolve = defaultFieldResolver } = field;
    field.resolve = (root, args, request: ApiRequest, info) => {
      noteOperation(request.http, field.name);
      const run = (given: ApiRequest): unknown => resolve(root, wellFormed(args), prepare(given, info), info);
      const token = keyTokenOf(request);
      if (!token) return run(request);
      return admitKey(request.runtime, token, info.fieldName).then((key) => run({ ...request, key }));
    };
  }
}

/** One key serves all the mutations of a request, so each field has an attempt of its own. */
function attemptIdOf(request: ApiRequest, { fieldName, path }: GraphQLResolveInfo): string | undefined {
  const key = request.http.headers[KEY_HEADER];
  if (!key) return undefined;
  const attempt = hash("sha256", JSON.stringify([key, fieldName, path.key]));
  // Attempts are stored by member, and two programs that act for one member may number theirs alike.
  return request.key ? `${request.key.caller.id} ${attempt}` : attempt;
}

function revisionOf({ http }: ApiRequest): number | undefined {
  const revision = http.headers[REVISION_HEADER];
  return revision ? Number(revision) : undefined;
}

/** Half an emoji cannot be stored, so it becomes the replacement character. The rest of the text is kept. */
function wellFormed(value: unknown): unknown {
  if (typeof value === "string") return value.toWellFormed();
  if (Array.isArray(value)) return value.map(wellFormed);
  if (typeof value !== "object" || value === null || value instanceof Date) return value;
  return Object.fromEntries(Object.entries(value).map(([key, each]) => [key, wellFormed(each)]));
}
