import { dateField } from "@hr/rules/input/fields";
import { Refusal } from "@hr/rules/refusals/refusal";
import { z } from "zod";
import { trackedText, type TrackerEntry } from "./connector.ts";
import type { TrackerHttp } from "./tracker-http.ts";
import type { TrackerConnection, TrackerQuery } from "./trackers.ts";

const USUAL_ADDRESS = "https://api.harvestapp.com";

const timeEntry = z.object({
  id: z.number(),
  spent_date: dateField,
  hours: z.number().min(-10_000).max(10_000),
  notes: trackedText,
  billable: z.boolean(),
  user: z.object({ id: z.number(), name: trackedText }),
  project: z.object({ name: trackedText, code: trackedText }),
  client: z.object({ name: trackedText }),
});

const paged = z.object({ links: z.object({ next: z.url().nullable() }) });
const entriesPage = paged.extend({ time_entries: z.array(timeEntry) });
const usersPage = paged.extend({ users: z.array(z.object({ id: z.number(), email: trackedText })) });

export async function* readHarvest(
  http: TrackerHttp,
  connection: TrackerConnection,
  { period }: TrackerQuery,
): AsyncIterable<TrackerEntry[]> {
  const emails = new Map<number, string>();
  for await (const { users } of readPages(http, connection, "/v2/users", usersPage)) {
    for (const { id, email } of users) emails.set(id, email);
  }

  const path = `/v2/time_entries?from=${period.start}&to=${period.end}&is_running=false`;
  for await (const page of readPages(http, connection, path, entriesPage)) {
    yield page.time_entries.map(({ id, spent_date, hours, notes, billable, user, project, client }) => ({
      id,
      date: spent_date,
      seconds: Math.round(hours * 3600),
      personName: user.name,
      email: emails.get(user.id) ?? "",
      projectName: project.name,
      projectCode: project.code,
      customerName: client.name,
      billable,
      note: notes,
    }));
  }
}

async function* readPages<Page extends z.output<typeof paged>>(
  http: TrackerHttp,
  { address, workspace, token }: TrackerConnection,
  path: string,
  page: z.ZodType<Page>,
): AsyncIterable<Page> {
  const headers = { authorization: `Bearer ${token}`, "harvest-account-id": workspace };
  const first = new URL(`${address || USUAL_ADDRESS}${path}`);

  let url: string | null = first.href;
  while (url !== null) {
    // The token goes with each request, so a link may not lead to another server.
    if (new URL(url).origin !== first.origin) throw new Refusal("TRACKER_NONSENSE");
    const { body }: { body: Page } = await http.call(page, { url, headers });
    yield body;
    url = body.links.next;
  }
}
