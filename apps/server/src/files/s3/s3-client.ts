import { Readable } from "node:stream";
import { setTimeout } from "node:timers/promises";
import { AwsV4Signer } from "aws4fetch";
import { Agent, request, type Dispatcher } from "undici";
import type { Payload } from "./payload.ts";

// As the standard mode of Amazon's own SDKs. Aws4fetch's retries cover neither a cut connection nor a stream.
const ATTEMPTS = 3;
const PASSING_STATUSES = [429, 500, 502, 503, 504];

const CONNECT_TIMEOUT_MS = 3000;
const WAITS = { silenceMs: 15_000, pauseMs: 200 };
export type Waits = typeof WAITS;

export interface Bucket {
  /** With the bucket's name as the start of the host, or as the path. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface S3Request {
  method: "GET" | "HEAD" | "PUT" | "DELETE";
  key?: string;
  query?: Record<string, string>;
  payload?: Payload;
}

export type S3Response = Dispatcher.ResponseData;

/** `read` is part of each attempt, so an answer that breaks off is asked for again. */
export type S3Client = <Result>(request: S3Request, read: (response: S3Response) => Promise<Result>) => Promise<Result>;

export class S3Error extends Error {
  /** S3's own, such as `NoSuchKey`. The answer to a HEAD has none. */
  readonly code: string;
  readonly responseCode: number;

  constructor(responseCode: number, answer: string) {
    const code = answer.match(/<Code>([\w.]{1,80})<\/Code>/)?.[1] ?? `HTTP ${responseCode}`;
    super(`The bucket answered ${code}.`);
    this.code = code;
    this.responseCode = responseCode;
  }
}

function mayPass(error: unknown): boolean {
  if (!(error instanceof S3Error)) return true;
  return PASSING_STATUSES.includes(error.responseCode) || error.code === "RequestTimeout";
}

/** Every request that the store makes is safe to repeat. */
export function s3Client({ url: bucketUrl, ...credentials }: Bucket, { silenceMs, pauseMs }: Waits = WAITS): S3Client {
  const signing = { ...credentials, service: "s3", cache: new Map<string, ArrayBuffer>() };
  // These limit silence and not the whole transfer, so a large file gets through on a slow line.
  const dispatcher = new Agent({
    connectTimeout: CONNECT_TIMEOUT_MS,
    headersTimeout: silenceMs,
    bodyTimeout: silenceMs,
  });

  async function send({ method, key = "", query, payload }: S3Request): Promise<S3Response> {
    const url = new URL(`${bucketUrl.replace(/\/$/, "")}/${key.split("/").map(encodeURIComponent).join("/")}`);
    url.search = new URLSearchParams(query).toString();
    const described = payload && { "content-length": String(payload.size), "content-md5": payload.md5 };
    const { headers } = await new AwsV4Signer({ ...signing, method, url: url.href, headers: described }).sign();

    const body = payload && Readable.from(payload.pieces(), { objectMode: false });
    const response = await request(url, { dispatcher, method, headers: Object.fromEntries(headers), body });
    if (response.statusCode >= 300) throw new S3Error(response.statusCode, await response.body.text());
    return response;
  }

  return async (s3Request, read) => {
    for (let attempt = 1; ; attempt++) {
      try {
        return await read(await send(s3Request));
      } catch (error) {
        if (attempt === ATTEMPTS || !mayPass(error)) throw error;
      }
      await setTimeout(Math.random() * pauseMs * 2 ** attempt);
    }
  };
}
