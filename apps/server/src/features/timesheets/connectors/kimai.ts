import { z } from "zod";
import { localDate, trackedSeconds, trackedText, withDayEitherSide, type TrackerEntry } from "./connector.ts";
import type { TrackerHttp } from "./tracker-http.ts";
import type { TrackerConnection, TrackerQuery } from "./trackers.ts";

const timesheet = z.object({
  id: z.number(),
  begin: localDate,
  duration: trackedSeconds.nullable(),
  description: trackedText,
  billable: z.boolean(),
  // Before Kimai 2.45 the user has no e-mail address, and is matched by name.
  user: z.object({ email: trackedText, alias: trackedText, username: trackedText }),
  project: z.object({ name: trackedText, customer: z.object({ name: trackedText }) }),
});

export async function* readKimai(
  http: TrackerHttp,
  { address, token }: TrackerConnection,
  { period }: TrackerQuery,
): AsyncIterable<TrackerEntry[]> {
  const { start, end } = withDayEitherSide(period);
  const filter = `user=all&begin=${start}T00:00:00&end=${end}T23:59:59&full=true&active=0&size=500`;

  // A page past the last is an error, so the count of pages decides when to stop.
  for (let page = 1, pages = 1; page <= pages; page += 1) {
    const { body, headers } = await http.call(z.array(timesheet), {
      url: `${address.replace(/\/api$/, "")}/api/timesheets?${filter}&page=${page}`,
      headers: { authorization: `Bearer ${token}` },
    });
    pages = Number(headers["x-total-pages"] ?? 1);
    yield body.map(({ id, begin, duration, description, billable, user, project }) => ({
      id,
      date: begin,
      seconds: duration ?? 0,
      personName: user.alias || user.username,
      email: user.email,
      projectName: project.name,
      projectCode: "",
      customerName: project.customer.name,
      billable,
      note: description,
    }));
  }
}
