import type { IncomingHttpHeaders } from "node:http";
import { Refusal } from "@hr/rules/refusals/refusal";
import { errors, request, type Dispatcher } from "undici";
import type { z } from "zod";

const TRIES = 3;
const USUAL_PAUSE_SECONDS = 2;
const LONGEST_PAUSE_SECONDS = 20;
const QUOTA_SECONDS = 3600;

interface Call {
  url: string;
  headers: Record<string, string>;
  /** Makes the call a POST. */
  json?: object;
}

interface Reply {
  status: number;
  headers: IncomingHttpHeaders;
  text: string;
}

export interface TrackerHttp {
  call: <Body>(shape: z.ZodType<Body>, call: Call) => Promise<{ body: Body; headers: IncomingHttpHeaders }>;
  wait: (seconds: number) => Promise<void>;
}

interface Options {
  dispatcher: Dispatcher;
  userAgent: string;
  signal: AbortSignal;
  wait: (seconds: number) => Promise<void>;
}

/** Calls a tracker, sitting out a short rate limit. It follows no redirect: the token would go along. */
export function trackerHttp({ dispatcher, userAgent, signal, wait }: Options): TrackerHttp {
  async function send({ url, headers, json }: Call): Promise<Reply> {
    try {
      const response = await request(url, {
        dispatcher,
        signal,
        method: json ? "POST" : "GET",
        headers: {
          ...headers,
          accept: "application/json",
          "content-type": "application/json",
          "user-agent": userAgent,
        },
        body: json && JSON.stringify(json),
      });
      return { status: response.statusCode, headers: response.headers, text: await response.body.text() };
    } catch (error) {
      throw signal.aborted ? new Refusal("TRACKER_SLOW") : refusalOfError(error);
    }
  }

  async function sendPatiently(call: Call, triesLeft: number): Promise<Reply> {
    const reply = await send(call);
    const pause = secondsToWait(reply) ?? USUAL_PAUSE_SECONDS;
    if (reply.status !== 429 || triesLeft === 1 || pause > LONGEST_PAUSE_SECONDS) return reply;
    await wait(pause);
    return signal.aborted ? reply : sendPatiently(call, triesLeft - 1);
  }

  return {
    wait,
    async call(shape, call) {
      const reply = await sendPatiently(call, TRIES);
      if (reply.status !== 200) throw refusalOfReply(reply);
      try {
        return { body: shape.parse(JSON.parse(reply.text)), headers: reply.headers };
      } catch {
        throw new Refusal("TRACKER_NONSENSE");
      }
    },
  };
}

function secondsToWait({ headers }: Reply): number | null {
  const isQuotaSpent = headers["x-toggl-quota-remaining"] === "0";
  const seconds = Number(isQuotaSpent ? headers["x-toggl-quota-resets-in"] : headers["retry-after"]);
  return seconds >= 0 ? Math.min(seconds, QUOTA_SECONDS) : null;
}

function refusalOfReply(reply: Reply): Refusal {
  const { status } = reply;
  const seconds = secondsToWait(reply);
  // Toggl answers 402 both for a spent quota and for a feature that the plan lacks.
  if ((status === 429 || status === 402) && seconds !== null) {
    return new Refusal("TRACKER_QUOTA_SPENT", { values: { minutes: Math.max(1, Math.ceil(seconds / 60)) } });
  }
  if (status === 429 || status === 402) return new Refusal("TRACKER_PLAN_LIMIT");
  if (status === 401 || status === 403) return new Refusal("TRACKER_TOKEN_REFUSED", { field: "token" });
  if (status >= 300 && status < 400) return new Refusal("TRACKER_REDIRECTS", { field: "address" });
  return new Refusal(status >= 500 ? "TRACKER_DOWN" : "TRACKER_REQUEST_REFUSED", { values: { status } });
}

function refusalOfError(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof errors.ResponseExceededMaxSizeError) return new Refusal("TRACKER_NONSENSE");
  const isSlow = error instanceof errors.HeadersTimeoutError || error instanceof errors.BodyTimeoutError;
  return new Refusal(isSlow ? "TRACKER_SLOW" : "TRACKER_UNREACHABLE");
}
