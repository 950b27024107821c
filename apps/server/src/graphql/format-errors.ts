import { Refusal } from "@hr/rules/refusals/refusal";
import type { FastifyRequest } from "fastify";
import { GraphQLError, Kind, type GraphQLFormattedError } from "graphql";
import pg from "pg";
import { notAllowed } from "../context/permissions.ts";
import { graphqlErrors } from "../metrics/counters.ts";
import { ServerBusy } from "./read-limit.ts";

const FOREIGN_KEY_BREACH = "23503";
const NO_PRIVILEGE = "42501";

/** Refusals and faults in the request reach the caller. Anything else is logged and masked. */
export function formatError(
  error: GraphQLError,
  { id: requestId, log }: Pick<FastifyRequest, "id" | "log">,
): GraphQLFormattedError {
  const cause = error.originalError ?? error;
  const logged = { err: cause, field: error.nodes?.find((node) => node.kind === Kind.FIELD)?.name.value };
  // It may also be a fault of ours, such as a row deleted too early, so it leaves a trace.
  if (isDatabaseGuard(cause)) log.warn(logged, "The database refused a request.");

  const refusal = isDatabaseGuard(cause) ? notAllowed() : cause;
  if (refusal instanceof Refusal) {
    graphqlErrors.inc({ kind: "refusal" });
    const { code, field, values } = refusal;
    return { message: code, path: error.path, extensions: { code, field, values } };
  }
  if (cause instanceof ServerBusy)
    return { message: cause.message, path: error.path, extensions: { code: "SERVER_FAULT" } };
  if (isFaultOfRequest(cause)) {
    graphqlErrors.inc({ kind: "bad_request" });
    return { message: messageOf(cause), extensions: { code: "BAD_REQUEST" } };
  }
  graphqlErrors.inc({ kind: "fault" });
  log.error(logged, "A request failed.");
  return {
    message: "The server could not finish this request.",
    path: error.path,
    extensions: { code: "SERVER_FAULT", requestId },
  };
}

/**
 * Foreign keys and row policies are the second guard against naming another organisation's record. A forgotten grant
 * has the code of a row policy's refusal, but comes from another routine, and is a fault.
 */
function isDatabaseGuard(error: Error): boolean {
  if (!(error instanceof pg.DatabaseError)) return false;
  return error.code === FOREIGN_KEY_BREACH || (error.code === NO_PRIVILEGE && error.routine === "ExecWithCheckOptions");
}

function isFaultOfRequest(error: Error): boolean {
  // The caller hung up while its answer was being compressed.
  if ("code" in error && error.code === "ERR_STREAM_PREMATURE_CLOSE") return true;
  return error instanceof GraphQLError || ("statusCode" in error && Number(error.statusCode) < 500);
}

/** Mercurius gathers a document's validation errors inside one of its own. */
function messageOf(error: Error): string {
  if (!("errors" in error) || !Array.isArray(error.errors)) return error.message;
  return error.errors.map((inner: Error) => inner.message).join(" ");
}
