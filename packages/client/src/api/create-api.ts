import { checkFileSize } from "@hr/rules/input/file-size";
import type { RefusalCode } from "@hr/rules/refusals/codes";
import { Refusal } from "@hr/rules/refusals/refusal";
import { REQUEST_ID_HEADER } from "@hr/rules/request-id";
import { onlineManager } from "@tanstack/react-query";
import type { TadaDocumentNode } from "gql.tada";
import { ClientError, GraphQLClient } from "graphql-request";
import type { Device, KeptFile } from "../device/device.ts";
import { graphql } from "./graphql.ts";
import { Outage } from "./outage.ts";

export const REQUEST_TIMEOUT_MS = 10_000;
/** For an action that works through a whole company. */
export const COMPANY_WIDE_TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const SESSION_CODES = new Set<RefusalCode>(["NOT_SIGNED_IN", "SESSION_LAPSED", "SESSION_REVOKED", "WRONG_MEMBER"]);

const CREATE_UPLOAD = graphql(`
  mutation CreateUpload {
    createUpload {
      id
      link
    }
  }
`);

/** Any small question would do that the server answers from its database, and for every role. */
const PROBE = graphql(`
  query Probe {
    emailTopics
  }
`);

interface MutationOptions {
  timeoutMs?: number;
  /** The organisation's revision that an edit was made from. */
  revision?: number;
}

/** Every call throws either a `Refusal` or an `Outage`. */
export interface Api {
  request: <Result, Variables extends object>(
    document: TadaDocumentNode<Result, Variables>,
    variables: NoInfer<Variables>,
    timeoutMs?: number,
  ) => Promise<Result>;
  /** The same for a query that is called off when nobody waits for it any more. */
  load: <Result, Variables extends object>(
    document: TadaDocumentNode<Result, Variables>,
    variables: NoInfer<Variables>,
    calledOff: AbortSignal,
  ) => Promise<Result>;
  /** The same for a mutation. If its answer is lost and the person tries again, the server does it only once. */
  mutate: <Result, Variables extends object>(
    document: TadaDocumentNode<Result, Variables>,
    variables: NoInfer<Variables>,
    options?: MutationOptions,
  ) => Promise<Result>;
  /** Gives the id by which a mutation names the file. */
  upload: (file: KeptFile) => Promise<string>;
  /** Fails if the server cannot reach the file behind a link. */
  checkDownload: (link: string) => Promise<void>;
  /** Whether the server can do anything for this member just now. */
  isServing: () => Promise<boolean>;
  /** The full address of a link that the server gave. */
  urlOf: (link: string) => string;
}

interface Caller {
  headers: () => Record<string, string>;
  onSessionRefused?: () => void;
}

export function isSessionRefusal(failure: unknown): failure is Refusal {
  return failure instanceof Refusal && SESSION_CODES.has(failure.code);
}

export function createApi(
  { installation, network, files, newId }: Pick<Device, "installation" | "network" | "files" | "newId">,
  caller: Caller,
): Api {
  const urlOf = (link: string): string => `${installation.serverUrl}${link}`;
  const client = new GraphQLClient(urlOf("/graphql"), { fetch: network.fetch, headers: caller.headers });

  async function send<Result>(
    timeoutMs: number,
    work: (signal: AbortSignal) => Promise<Result>,
    calledOff?: AbortSignal,
  ): Promise<Result> {
    const controller = new AbortController();
    calledOff?.addEventListener("abort", () => controller.abort());
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await work(controller.signal);
    } catch (error) {
      const failure = failureOf(error);
      if (isSessionRefusal(failure)) caller.onSessionRefused?.();
      throw failure;
    } finally {
      clearTimeout(timer);
    }
  }

  function request<Result, Variables extends object>(
    document: TadaDocumentNode<Result, Variables>,
    variables: object,
    timeoutMs = REQUEST_TIMEOUT_MS,
    { requestHeaders, calledOff }: { requestHeaders?: Record<string, string>; calledOff?: AbortSignal } = {},
  ): Promise<Result> {
    const { kind, definitions } = document;
    return send(
      timeoutMs,
      (signal) => client.request<Result>({ document: { kind, definitions }, variables, signal, requestHeaders }),
      calledOff,
    );
  }

  const load: Api["load"] = (document, variables, calledOff) =>
    request(document, variables, REQUEST_TIMEOUT_MS, { calledOff });

  // The keys of the attempts that got no answer. After any success, the same action is meant as a new one.
  const unanswered = new Map<string, string>();

  async function mutate<Result, Variables extends object>(
    document: TadaDocumentNode<Result, Variables>,
    variables: object,
    { timeoutMs, revision }: MutationOptions = {},
  ): Promise<Result> {
    const attempt = describeAttempt(document, variables);
    const key = unanswered.get(attempt) ?? newId();
    unanswered.set(attempt, key);
    const headers = { "idempotency-key": key, ...(revision !== undefined && { "x-revision": String(revision) }) };
    const result = await request(document, variables, timeoutMs, { requestHeaders: headers });
    unanswered.clear();
    return result;
  }

  async function upload(file: KeptFile): Promise<string> {
    checkFileSize(file.bytes);
    const { createUpload } = await request(CREATE_UPLOAD, {});
    const { status, headers } = await send(UPLOAD_TIMEOUT_MS, (signal) =>
      files.upload(file, urlOf(createUpload.link), signal),
    );
    if (status === 413) throw new Refusal("FILE_TOO_LARGE");
    if (status !== 204) throw new Outage("fault", { requestId: headers.get(REQUEST_ID_HEADER) });
    return createUpload.id;
  }

  async function checkDownload(link: string): Promise<void> {
    const ask = (signal: AbortSignal): Promise<Response> => network.fetch(urlOf(link), { method: "HEAD", signal });
    const { status, headers } = await send(REQUEST_TIMEOUT_MS, ask);
    if (status >= 500) throw new Outage("fault", { requestId: headers.get(REQUEST_ID_HEADER) });
  }

  const isServing = (): Promise<boolean> => request(PROBE, {}).then(Boolean, () => false);

  return { request, load, mutate, upload, checkDownload, isServing, urlOf };
}

/** A second try uploads its file again, so the upload's id is left out. */
function describeAttempt({ definitions }: Pick<TadaDocumentNode, "definitions">, variables: object): string {
  return JSON.stringify([definitions, variables], (name, value) => (name === "uploadId" ? undefined : value));
}

export function isRefusalCode(code: unknown): code is RefusalCode {
  return typeof code === "string" && code !== "SERVER_FAULT";
}

function describesRefusal(extensions?: { code?: unknown }): extensions is Pick<Refusal, "code" | "field" | "values"> {
  return isRefusalCode(extensions?.code);
}

function failureOf(cause: unknown): Refusal | Outage {
  const error = cause instanceof ClientError ? cause.response.errors?.[0] : undefined;
  if (!error) return new Outage(onlineManager.isOnline() ? "unreachable" : "offline", { cause });
  const { extensions } = error;
  if (describesRefusal(extensions)) return Refusal.from(extensions);
  return new Outage("fault", { cause, requestId: extensions?.requestId });
}
