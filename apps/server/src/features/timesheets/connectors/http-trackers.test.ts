import { TRACKER_SERVICES } from "@hr/rules/timesheets/tracker";
import { refusalOf } from "@hr/testing/api-user";
import { startLoopbackTracker } from "@hr/testing/loopback-tracker";
import { describe, expect, test } from "vitest";
import { httpTrackers } from "./http-trackers.ts";

async function readWeek(
  connection,
  { allowPrivateNetworks = true, pauses = [], signal = new AbortController().signal } = {},
) {
  const sleep = async (milliseconds) => void pauses.push(milliseconds);
  const trackers = httpTrackers({ allowPrivateNetworks, publicUrl: "https://hr.example", sleep });
  const query = { period: { start: "2027-03-01", end: "2027-03-07" }, timeZone: "Europe/Rome", signal };
  return (await Array.fromAsync(trackers.read(connection, query))).flat();
}

const notesOf = (times) => times.map(({ note }) => note);
const FIVE_ENTRIES = ["a", "b", "c", "d", "e"].map((note) => ({ note }));

describe.for(TRACKER_SERVICES)("%s", (service) => {
  test("an entry is read with its person, project and exact time", async () => {
    const tracker = await startLoopbackTracker([{ seconds: 5400, note: "Design" }]);

    expect(await readWeek(tracker.connection(service))).toEqual([
      {
        date: "2027-03-01",
        seconds: 5400,
        personName: "Emma Employee",
        email: "emma@example.com",
        projectName: "Apollo",
        projectCode: "",
        customerName: "Acme",
        billable: true,
        note: "Design",
      },
    ]);
  });

  test("every page is read", async () => {
    const tracker = await startLoopbackTracker(FIVE_ENTRIES);

    expect(notesOf(await readWeek(tracker.connection(service)))).toEqual(["a", "b", "c", "d", "e"]);
  });

  test("a week without entries is empty", async () => {
    const tracker = await startLoopbackTracker();

    expect(await readWeek(tracker.connection(service))).toEqual([]);
  });

  test("the week runs from Monday to Sunday on each author's own clock", async () => {
    const tracker = await startLoopbackTracker([
      { start: "2027-02-28T23:30:00-08:00" },
      { start: "2027-03-01T00:30:00+09:00" },
      { start: "2027-03-07T23:30:00-08:00" },
      { start: "2027-03-08T00:30:00+09:00" },
    ]);

    const times = await readWeek(tracker.connection(service));

    expect(times.map(({ date }) => date)).toEqual(["2027-03-01", "2027-03-07"]);
  });

  test("a running timer is left out", async () => {
    const tracker = await startLoopbackTracker([{ note: "done" }, { note: "running", running: true }]);

    expect(notesOf(await readWeek(tracker.connection(service)))).toEqual(["done"]);
  });

  test("a wrong token is named as the cause", async () => {
    const tracker = await startLoopbackTracker();

    const refusal = await refusalOf(readWeek({ ...tracker.connection(service), token: "wrong" }));

    expect(refusal).toMatchObject({ code: "TRACKER_TOKEN_REFUSED", field: "token" });
  });
});

test("Clockify's breaks and time off are left out", async () => {
  const tracker = await startLoopbackTracker([{ type: "BREAK" }, { type: "TIME_OFF" }, { note: "work" }]);

  expect(notesOf(await readWeek(tracker.connection("clockify")))).toEqual(["work"]);
});

test("Toggl is asked for one page a second", async () => {
  const [tracker, pauses] = [await startLoopbackTracker(FIVE_ENTRIES), []];

  await readWeek(tracker.connection("toggl"), { pauses });

  expect(pauses).toEqual([1000, 1000]);
});

test("an entry that comes again on the next page counts once", async () => {
  const tracker = await startLoopbackTracker([{ note: "a" }, { id: 7, note: "b" }, { id: 7, note: "b" }]);

  expect(notesOf(await readWeek(tracker.connection("kimai")))).toEqual(["a", "b"]);
});

test("a short rate limit is waited out", async () => {
  const [tracker, pauses] = [await startLoopbackTracker([{ note: "a" }]), []];
  tracker.misbehave = (reply) => tracker.requests === 1 && reply.code(429).header("Retry-After", 15).send();

  expect(notesOf(await readWeek(tracker.connection("harvest"), { pauses }))).toEqual(["a"]);
  expect(pauses).toEqual([15_000]);
});

test("Toggl's spent quota says when it comes back", async () => {
  const tracker = await startLoopbackTracker();
  tracker.misbehave = (reply) =>
    reply.code(402).headers({ "X-Toggl-Quota-Remaining": 0, "X-Toggl-Quota-Resets-In": 1500 }).send();

  const refusal = await refusalOf(readWeek(tracker.connection("toggl")));

  expect(refusal).toMatchObject({ code: "TRACKER_QUOTA_SPENT", values: { minutes: 25 } });
});

test.for([
  ["a server fault", "TRACKER_DOWN", (reply) => reply.code(503).send()],
  ["a cut connection", "TRACKER_UNREACHABLE", (reply) => void reply.hijack().raw.destroy()],
  ["a lasting rate limit", "TRACKER_PLAN_LIMIT", (reply) => reply.code(429).send()],
  ["an unknown workspace", "TRACKER_REQUEST_REFUSED", (reply) => reply.code(404).send()],
  ["a web page", "TRACKER_NONSENSE", (reply) => reply.type("text/html").send("<h1>Sign in</h1>")],
  ["JSON of another shape", "TRACKER_NONSENSE", (reply) => reply.send({ timeentries: "none" })],
])("%s is refused as %s", async ([, code, misbehave]) => {
  const tracker = Object.assign(await startLoopbackTracker(), { misbehave });

  expect(await refusalOf(readWeek(tracker.connection("clockify")))).toMatchObject({ code });
});

test("a tracker that has not answered when time is up is called slow", async () => {
  const [tracker, deadline] = [await startLoopbackTracker(), new AbortController()];
  tracker.misbehave = () => deadline.abort();

  const refusal = await refusalOf(readWeek(tracker.connection("kimai"), { signal: deadline.signal }));

  expect(refusal.code).toBe("TRACKER_SLOW");
});

test("a redirect is not followed", async () => {
  const [tracker, elsewhere] = [await startLoopbackTracker(), await startLoopbackTracker()];
  tracker.misbehave = (reply) => reply.redirect(elsewhere.connection("kimai").address);

  const refusal = await refusalOf(readWeek(tracker.connection("kimai")));

  expect([refusal.code, elsewhere.requests]).toEqual(["TRACKER_REDIRECTS", 0]);
});

test("Harvest's link to the next page may not lead to another server", async () => {
  const [tracker, elsewhere] = [await startLoopbackTracker(), await startLoopbackTracker()];
  tracker.misbehave = (reply) => reply.send({ users: [], links: { next: elsewhere.connection("harvest").address } });

  const refusal = await refusalOf(readWeek(tracker.connection("harvest")));

  expect([refusal.code, elsewhere.requests]).toEqual(["TRACKER_NONSENSE", 0]);
});

test.for(["127.0.0.1", "localhost", "2130706433", "[::ffff:127.0.0.1]"])(
  "a private server is not called as %s",
  async (host) => {
    const tracker = await startLoopbackTracker();
    const connection = tracker.connection("kimai");
    const address = connection.address.replace("127.0.0.1", host);

    const refusal = await refusalOf(readWeek({ ...connection, address }, { allowPrivateNetworks: false }));

    expect([refusal.code, tracker.requests]).toEqual(["TRACKER_ADDRESS_PRIVATE", 0]);
  },
);

test("a private server is reached by its name once the operator allows it", async () => {
  const connection = (await startLoopbackTracker([{ note: "a" }])).connection("kimai");

  const times = await readWeek({ ...connection, address: `${connection.address.replace("127.0.0.1", "localhost")}/` });

  expect(notesOf(times)).toEqual(["a"]);
});
