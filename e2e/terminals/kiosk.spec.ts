import { serveWebApp } from "@hr/server/src/web-app.ts";
import { createCompany } from "@hr/server/test/create-company.ts";
import { aPrintedBadge } from "@hr/server/test/printed-badge.ts";
import { startTestServer } from "@hr/server/test/test-server.ts";
import { withApiUsers } from "@hr/testing/api-user";
import { expect, test } from "@playwright/test";
import { encode } from "uqr";
import { choose, press, shown, textField } from "../web-app.ts";

// Only the server knows what a badge's QR code holds, so this journey runs one of its own.
let server;

test.beforeAll(async () => {
  server = await startTestServer(({ app }) => serveWebApp(app));
});

test.afterAll(() => server.close());

/** The page's camera films a canvas. */
function addCamera(page) {
  return page.addInitScript(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 640, height: 480 });
    const drawing = canvas.getContext("2d");
    window.inView = [];
    setInterval(() => {
      drawing.fillStyle = "white";
      drawing.fillRect(0, 0, 640, 480);
      drawing.fillStyle = "black";
      window.inView.forEach((row, y) =>
        row.forEach((dark, x) => dark && drawing.fillRect(250 + 6 * x, 160 + 6 * y, 6, 6)),
      );
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  });
}

function holdToCamera(page, modules: boolean[][]) {
  return page.evaluate((inView) => void Object.assign(window, { inView }), modules);
}

async function punchesOf(person) {
  return (await person.send("{ clock { punches { kind source } } }")).punches;
}

test("HR pairs a browser as a kiosk, two people clock on it, and HR revokes it", async ({ page, browser }) => {
  const { hr, employee, colleague } = withApiUsers(server.url, await createCompany(server.runtime));
  await hr.send("mutation { chooseAreas(areas: [clocking, terminals]) }");
  await server.runtime.database.ownerPool.query("update members set badge_number = '4521' where id = $1", [
    colleague.id,
  ]);
  const badge = await aPrintedBadge(server, hr, employee);

  await page.context().addCookies([{ name: "session", value: hr.token, url: server.url }]);
  await page.goto(`${server.url}/settings`);
  await press(page, "Kiosks and badges");
  await press(page, "Add a kiosk");
  await textField(page, "Name", { exact: true }).fill("Main gate");
  await choose(page, "Site", "Milan");
  await press(page, "Get the code");
  const code = await shown(page, /^\w{4}-\w{4}$/).innerText();

  const tablet = await browser.newPage();
  await tablet.clock.install();
  await addCamera(tablet);
  await tablet.goto(server.url);
  await press(tablet, "Set up a kiosk");
  await tablet.getByLabel("Pairing code").fill(code);
  await press(tablet, "Pair this device");
  await expect(shown(tablet, "Show your badge")).toBeVisible();

  await holdToCamera(tablet, encode(badge).data);
  await expect(shown(tablet, /^Good \w+, Emma:\sin at/)).toBeVisible();

  await tablet.goto(`${server.url}/settings`);
  await expect(tablet.getByLabel("Card reader")).toBeFocused();
  // The moment for changing the direction must not pass on a slow machine.
  await tablet.clock.pauseAt(Date.now() + 10_000);
  await tablet.keyboard.type("0000004521\n");
  await tablet.getByRole("button", { name: "No, I am leaving" }).click({ delay: 300 });
  await expect(shown(tablet, /^Goodbye, Carlo:\sout at/)).toBeVisible();
  await tablet.clock.resume();

  await holdToCamera(tablet, encode(badge).data);
  await expect(shown(tablet, /^Emma, you clocked in at/)).toBeVisible();
  await expect.poll(() => punchesOf(colleague)).toEqual([{ kind: "out", source: "kiosk" }]);
  expect(await punchesOf(employee)).toEqual([{ kind: "in", source: "kiosk" }]);

  await press(page, "Done");
  await press(page, /^Main gate/);
  await press(page, "Revoke");
  await expect(shown(page, "No kiosks yet")).toBeVisible();
  await tablet.reload();
  await expect(tablet.getByLabel("Work e-mail")).toBeVisible();
});
