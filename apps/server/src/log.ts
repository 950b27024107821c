import { pino, type DestinationStream, type Logger } from "pino";
import { z } from "zod";

const MAX_CAUSES = 3;

/** What Node, PostgreSQL and SMTP say about a failure without quoting anybody's data. */
const safeDetails = z
  .object({
    code: z.union([z.string(), z.number()]),
    syscall: z.string(),
    table: z.string(),
    column: z.string(),
    constraint: z.string(),
    routine: z.string(),
    responseCode: z.number(),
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
