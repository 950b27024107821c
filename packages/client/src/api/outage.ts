type Reason = "offline" | "unreachable" | "fault";

/** A request got no answer on its merits. Unlike a refusal, it may succeed when repeated. */
export class Outage extends Error {
  readonly reason: Reason;
  /** Under which the server has logged its fault. */
  readonly requestId: string | undefined;

  constructor(reason: Reason, options?: ErrorOptions & { requestId?: unknown }) {
    super(reason, options);
    this.name = "Outage";
    this.reason = reason;
    this.requestId = typeof options?.requestId === "string" ? options.requestId : undefined;
  }
}
