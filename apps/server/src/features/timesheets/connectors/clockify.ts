import { z } from "zod";
import { localDate, trackedSeconds, trackedText, withDayEitherSide, type TrackerEntry } from "./connector.ts";
import type { TrackerHttp } from "./tracker-http.ts";
import type { TrackerConnection, TrackerQuery } from "./trackers.ts";

const USUAL_ADDRESS = "https://reports.api.clockify.me";

const timeEntry = z.object({
  _id: z.string(),
  type: z.string().nullish(),
  timeInterval: z.object({ start: localDate, zonedStart: localDate.nullish(), duration: trackedSeconds }),
  userName: trackedText,
  userEmail: trackedText,
  projectName: trackedText,
  clientName: trackedText,
  description: trackedText,
  billable: z.boolean().nullish(),
});

const report = z.object({
  totals: z.array(z.object({ entriesCount: z.number() }).nullable()),
  timeentries: z.array(timeEntry),
});

export async function* readClockify(
  http: TrackerHttp,
  { address, workspace, token }: TrackerConnection,
  { period, timeZone }: TrackerQuery,
): AsyncIterable<TrackerEntry[]> {
  const { start, end } = withDayEitherSide(period);
  // A region or a subdomain keeps its reports under a path of their own.
  const reports = address === "" || address === USUAL_ADDRESS ? USUAL_ADDRESS : `${address}/report`;

  for (let page = 1, read = 0; ; page += 1) {
    const { body } = await http.call(report, {
      url: `${reports}/v1/workspaces/${workspace}/reports/detailed`,
      headers: { "x-api-key": token },
      json: {
        dateRangeStart: `${start}T00:00:00.000`,
        dateRangeEnd: `${end}T23:59:59.999`,
        timeZone,
        exportType: "JSON",
        rounding: false,
        amountShown: "HIDE_AMOUNT",
        detailedFilter: { page, pageSize: 1000 },
      },
    });
    yield body.timeentries.filter(({ type }) => (type ?? "REGULAR") === "REGULAR").map(entryOf);

    read += body.timeentries.length;
    if (body.timeentries.length === 0 || read >= (body.totals[0]?.entriesCount ?? Infinity)) return;
  }
}

function entryOf({ timeInterval, ...entry }: z.output<typeof timeEntry>): TrackerEntry {
  return {
    id: entry._id,
    date: timeInterval.zonedStart ?? timeInterval.start,
    seconds: timeInterval.duration,
    personName: entry.userName,
    email: entry.userEmail,
    projectName: entry.projectName,
    projectCode: "",
    customerName: entry.clientName,
    billable: entry.billable ?? false,
    note: entry.description,
  };
}
