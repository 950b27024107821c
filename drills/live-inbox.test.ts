import { followChanges } from "@hr/client/api/follow-changes.ts";
import { apiUser } from "@hr/testing/api-user";
import { approve, aWorkflow, waitingFor } from "@hr/testing/approvals";
import { anExpense, submitExpense } from "@hr/testing/expenses";
import { expect, onTestFinished } from "vitest";
import { testWithTwoServers as test } from "./rig/fixtures.ts";
import { startProxy } from "./rig/loopback-proxy.ts";

/** An inbox that, like the app's, loads again only when the real subscription says so. */
async function openInbox(server, person) {
  const line = await startProxy(() => ({ host: "127.0.0.1", port: server.port }));
  let shown;
  const load = () => (shown = waitingFor(apiUser(server.url, person)).catch(() => "failed"));
  const firstEvent = Promise.withResolvers();
  class WatchedSocket extends WebSocket {
    constructor(url, protocols) {
      super(url, protocols);
      this.addEventListener("message", ({ data }) => JSON.parse(data).type === "next" && firstEvent.resolve());
    }
  }

  const stop = followChanges(
    { installation: { serverUrl: `http://127.0.0.1:${line.port}` }, network: { WebSocket: WatchedSocket } },
    {
      headers: () => ({ authorization: `Bearer ${person.token}` }),
      onChange: load,
      onEnd() {},
    },
  );
  onTestFinished(() => {
    stop();
    return line.close();
  });
  await firstEvent.promise;
  expect(await load()).toEqual([]);
  return { line, shown: () => shown };
}

/** A report that goes to HR once the manager has approved it. HR is on the second server, the manager on the first. */
async function aReportOnItsWay([first, second], { hr, manager, employee }) {
  await aWorkflow(hr, "expense", [{ kind: "manager" }, { kind: "hr" }]);
  const reportId = await submitExpense(employee, await anExpense(employee, { date: "2026-11-02" }));
  return { reportId, inbox: await openInbox(second, hr), decide: () => approve(apiUser(first.url, manager), reportId) };
}

async function whileCut(proxy, work) {
  proxy.down = true;
  proxy.cutConnections();
  await work();
  proxy.down = false;
}

test("a decision on one server reaches an inbox on the other", async ({ servers, company }) => {
  const { reportId, inbox, decide } = await aReportOnItsWay(servers, company);

  await decide();

  await expect.poll(inbox.shown).toEqual([reportId]);
});

test("a decision made while the inbox was cut off from its server reaches it", async ({ servers, company }) => {
  const { reportId, inbox, decide } = await aReportOnItsWay(servers, company);

  await whileCut(inbox.line, decide);

  await expect.poll(inbox.shown).toEqual([reportId]);
});

test("a decision made while the inbox's server was cut off from the database reaches it", async ({
  servers,
  company,
}) => {
  const { reportId, inbox, decide } = await aReportOnItsWay(servers, company);

  await whileCut(servers[1].databaseLine, decide);

  await expect.poll(inbox.shown).toEqual([reportId]);
});
