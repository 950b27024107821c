import { z } from "zod";
import { localDate, trackedSeconds, trackedText, withDayEitherSide, type TrackerEntry } from "./connector.ts";
import type { TrackerHttp } from "./tracker-http.ts";
import type { TrackerConnection, TrackerQuery } from "./trackers.ts";

const USUAL_ADDRESS = "https://api.track.toggl.com";
const SECONDS_BETWEEN_REQUESTS = 1;

const finishedEntry = z.object({ id: z.number(), start: localDate, stop: z.string(), seconds: trackedSeconds });
const runningTimer = z.object({ stop: z.null() });

const reportRow = z.object({
  username: trackedText,
  email: trackedText,
  project_name: trackedText,
  client_name: trackedText,
  description: trackedText,
  billable: z.boolean().nullish(),
  time_entries: z.array(z.union([finishedEntry, runningTimer])),
});

export async function* readToggl(
  http: TrackerHttp,
  { address, workspace, token }: TrackerConnection,
  { period }: TrackerQuery,
): AsyncIterable<TrackerEntry[]> {
  const { start, end } = withDayEitherSide(period);
  const filter = { start_date: start, end_date: end, enrich_response: true, rounding: 0, rounding_minutes: 0 };

  let cursor = {};
  while (true) {
    const { body, headers } = await http.call(z.array(reportRow), {
      url: `${address || USUAL_ADDRESS}/reports/api/v3/workspace/${workspace}/search/time_entries`,
      headers: { authorization: `Basic ${btoa(`${token}:api_token`)}` },
      json: { ...filter, ...cursor, page_size: 500 },
    });
    yield body.flatMap(entriesOf);

    if (!headers["x-next-row-number"]) return;
    cursor = { first_id: Number(headers["x-next-id"]), first_row_number: Number(headers["x-next-row-number"]) };
    await http.wait(SECONDS_BETWEEN_REQUESTS);
  }
}

function entriesOf(row: z.output<typeof reportRow>): TrackerEntry[] {
  return row.time_entries
    .filter((entry) => entry.stop !== null)
    .map(({ id, start, seconds }) => ({
      id,
      date: start,
      seconds,
      personName: row.username,
      email: row.email,
      projectName: row.project_name,
      projectCode: "",
      customerName: row.client_name,
      billable: row.billable ?? false,
      note: row.description,
    }));
}
