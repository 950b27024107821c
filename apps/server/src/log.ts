import { randomUUID } from "node:crypto";
import { requestIdOf } from "@hr/rules/request-id";
import { pino, type DestinationStream, type Logger } from "pino";
import { z } from "zod";

const MAX_CAUSES = 3;

/** What Node, PostgreSQL, SMTP, OAuth and S3 say about a failure without quoting anybody's data. */
const safeDetails = z
  .object({
    code: z.union([z.string(), z.number()]),
    syscall: z.string(),
    table: z.string(),
    column: z.string(),
    constraint: z.string(),
    routine: z.string(),
    responseCode: z.number(),
    /** Of a mail server's reply, only the codes that it starts with, as in "550 5.1.1". */
    response: z
      .string()
      .transform((reply) => reply.match(/^\d{3}([ -]\d\.\d+\.\d+)?/)?.[0])
      .catch(undefined),
    oauthError: z.string(),
  })
  .partial();

/** Leaves out the message, which may quote a note, an address or a row. */
function describeError(error: unknown, causesLeft = MAX_CAUSES): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { message, stack = "", cause } = error;
  const frames = stack.split("\n").filter((line) => line.startsWith("    at ") && !message.includes(line));
  return {
    type: error.constructor.name,
    ...safeDetails.safeParse(error).data,
    frames: frames.map((line) => line.trim()),
    cause: cause && causesLeft > 0 ? describeError(cause, causesLeft - 1) : undefined,
  };
}

/** A fault is logged under this id, as `requestId`, and the person's error message shows it. */
export function newRequestId(): string {
  return requestIdOf(randomUUID());
}

/** The production log. Hand it an error as `{ err }`. */
export function createLog(destination?: DestinationStream): Logger {
  return pino(
    {
      serializers: { err: (error: unknown) => describeError(error) },
      // A request's address holds the signature of a file link or a feed.
      redact: { paths: ["req"], remove: true },
      hooks: {
        // Libraries also log a bare error, or repeat its message as the line's.
        logMethod([details, message], write) {
          const isDetails = typeof details === "object" && details !== null && "err" in details;
          const [error]: unknown[] = [isDetails ? details.err : details].flat();
          const quotesError = error instanceof Error && (message ?? error.message) === error.message;
          if (quotesError) write.call(this, { err: error }, "Something failed.");
          else write.call(this, details, message);
        },
      },
    },
    destination,
  );
}
