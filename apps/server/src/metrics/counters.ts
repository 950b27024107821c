// A label takes only values that the source spells out: never anything from a caller, and never an id.
import { Counter } from "prom-client";

/** An alert on a rise would miss the first event of a series that did not exist before it. */
function startingAtZero<Label extends string>(
  about: { name: string; help: string },
  label: Label,
  values: string[],
): Counter<Label> {
  const counter = new Counter({ ...about, labelNames: [label], registers: [] });
  for (const value of values) counter.labels(value).inc(0);
  return counter;
}

export const graphqlErrors = startingAtZero(
  { name: "hr_graphql_errors_total", help: "Errors in GraphQL answers, which have the HTTP status 200." },
  "kind",
  ["refusal", "bad_request", "fault"],
);

export const failedMail = startingAtZero(
  { name: "hr_mail_failures_total", help: "Tries to send a mail that failed, by what became of the mail." },
  "outcome",
  ["delayed", "refused", "undelivered", "code_not_sent"],
);

export const sentMail = new Counter({
  name: "hr_mail_sent_total",
  help: "Mails that the mail server has taken.",
  registers: [],
});
