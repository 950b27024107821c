type Reason = "offline" | "unreachable" | "fault";

/** A request got no answer on its merits. Unlike a refusal, it may succeed when repeated. */
export class Outage extends Error {
  readonly reason: Reason;

  constructor(reason: Reason, options?: ErrorOptions) {
    super(reason, options);
    this.name = "Outage";
    this.reason = reason;
  }
}
