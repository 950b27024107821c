// Answers as Kimai, Clockify, Toggl Track and Harvest are documented to, two entries to a page.
import Fastify from "fastify";
import { onTestFinished } from "vitest";

const TOKEN = "good-token";
const WORKSPACE = "42";
const PAGE_SIZE = 2;

const USUAL_ENTRY = {
  start: "2027-03-01T09:00:00+01:00",
  seconds: 3600,
  name: "Emma Employee",
  email: "emma@example.com",
  project: "Apollo",
  customer: "Acme",
  billable: true,
  note: "",
  running: false,
  type: "REGULAR",
};

const pageOf = (items, page) => items.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
const inUtc = (instant) => new Date(instant).toISOString().slice(0, 19);
const inZone = (instant, timeZone) => new Date(instant).toLocaleString("sv", { timeZone }).replace(" ", "T");

/** Set `entries` to change what it holds, or `misbehave(reply)` to answer in its place. */
export async function startLoopbackTracker(entries = []) {
  const app = Fastify({ forceCloseConnections: true });
  const tracker = {
    entries,
    requests: 0,
    misbehave: null,
    connection: (service) => ({ service, address, workspace: WORKSPACE, token: TOKEN }),
  };
  const held = () => tracker.entries.map((entry, index) => ({ ...USUAL_ENTRY, id: index + 1, ...entry }));

  app.addHook("onRequest", async (_request, reply) => {
    tracker.requests += 1;
    await tracker.misbehave?.(reply);
  });
  for (const service of [kimai, clockify, toggl, harvest]) service(app, held);

  const address = await app.listen({ host: "127.0.0.1", port: 0 });
  onTestFinished(() => app.close());
  return tracker;
}

/** The token's owner is in UTC. */
function kimai(app, held) {
  app.get("/api/timesheets", ({ headers, query }, reply) => {
    if (headers.authorization !== `Bearer ${TOKEN}`)
      return reply.code(401).send({ code: 401, message: "Unauthorized" });
    if (![query.begin, query.end].every((bound) => /^[\d-]{10}T[\d:]{8}$/.test(bound))) return reply.code(400).send();

    const found = held()
      .filter(({ start }) => query.user === "all" && query.begin <= inUtc(start) && inUtc(start) <= query.end)
      .filter(({ running }) => !running || query.active !== "0");
    const pages = Math.max(1, Math.ceil(found.length / PAGE_SIZE));
    if (query.page > pages) return reply.code(404).send();

    const timesheets = pageOf(found, query.page).map((entry) => ({
      id: entry.id,
      begin: entry.start.replace(/:(\d\d)$/, "$1"),
      duration: entry.seconds,
      description: entry.note || null,
      billable: entry.billable,
      user: query.full ? { username: "login", alias: entry.name, email: entry.email } : 1,
      project: query.full ? { name: entry.project, customer: { name: entry.customer } } : 1,
    }));
    return reply.header("X-Total-Pages", pages).send(timesheets);
  });
}

function clockify(app, held) {
  app.post(`/report/v1/workspaces/${WORKSPACE}/reports/detailed`, ({ headers, body }, reply) => {
    if (headers["x-api-key"] !== TOKEN) return reply.code(401).send({ code: 4003, message: "Unknown key" });
    if (body.amountShown !== "HIDE_AMOUNT") return reply.code(403).send();

    const startOf = ({ start }) => `${inZone(start, body.timeZone)}.000`;
    const found = held().filter(
      (entry) => !entry.running && body.dateRangeStart <= startOf(entry) && startOf(entry) <= body.dateRangeEnd,
    );
    return {
      totals: [found.length > 0 ? { entriesCount: found.length } : null],
      timeentries: pageOf(found, body.detailedFilter.page).map((entry) => ({
        _id: String(entry.id),
        type: entry.type,
        timeInterval: { start: startOf(entry), zonedStart: entry.start.slice(0, 19), duration: entry.seconds },
        userName: entry.name,
        userEmail: entry.email,
        projectName: entry.project,
        clientName: entry.customer,
        description: entry.note,
        billable: entry.billable,
      })),
    };
  });
}

function toggl(app, held) {
  app.post(`/reports/api/v3/workspace/${WORKSPACE}/search/time_entries`, ({ headers, body }, reply) => {
    if (headers.authorization !== `Basic ${btoa(`${TOKEN}:api_token`)}`) return reply.code(403).send("Forbidden");

    const found = held().filter(({ start }) => body.start_date <= start && start.slice(0, 10) <= body.end_date);
    const first = (body.first_row_number ?? 1) - 1;
    const next = found[first + PAGE_SIZE];
    if (next) reply.headers({ "X-Next-ID": next.id, "X-Next-Row-Number": first + PAGE_SIZE + 1 });

    return found.slice(first, first + PAGE_SIZE).map(({ id, start, seconds, running, ...entry }) => ({
      username: entry.name,
      description: entry.note,
      billable: entry.billable,
      time_entries: [
        {
          id,
          start,
          ...(running ? { seconds: -1, stop: null } : { seconds, stop: new Date(Date.parse(start) + seconds * 1000) }),
        },
      ],
      ...(body.enrich_response && { email: entry.email, project_name: entry.project, client_name: entry.customer }),
    }));
  });
}

function harvest(app, held) {
  function list(name, itemsOf) {
    app.get(`/v2/${name}`, ({ headers, query, host }, reply) => {
      if (!headers["user-agent"]) return reply.code(400).send();
      if (headers.authorization !== `Bearer ${TOKEN}` || headers["harvest-account-id"] !== WORKSPACE)
        return reply.code(401).send();

      const [items, page] = [itemsOf(query), Number(query.cursor ?? 1)];
      const next = `http://${host}/v2/${name}?${new URLSearchParams({ ...query, cursor: page + 1 })}`;
      return {
        [name]: pageOf(items, page),
        page: null,
        next_page: null,
        links: { next: items.length > page * PAGE_SIZE ? next : null },
      };
    });
  }

  list("users", () => held().map(({ id, email }) => ({ id, email })));
  list("time_entries", (query) =>
    held()
      .filter(({ start }) => query.from <= start && start.slice(0, 10) <= query.to)
      .filter(({ running }) => !running || query.is_running !== "false")
      .map((entry) => ({
        id: entry.id,
        spent_date: entry.start.slice(0, 10),
        hours: entry.seconds / 3600,
        rounded_hours: Math.ceil(entry.seconds / 3600),
        notes: entry.note || null,
        billable: entry.billable,
        user: { id: entry.id, name: entry.name },
        project: { name: entry.project },
        client: { name: entry.customer },
      })),
  );
}
