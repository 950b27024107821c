import { startRequiring } from "@hr/testing/accounts";
import { apiUser } from "@hr/testing/api-user";
import { dayOf, daysAgo } from "@hr/testing/attendance";
import { changeRole } from "@hr/testing/people";
import { appCode, aSecondFactor } from "@hr/testing/second-factor";
import { workAccountOf } from "@hr/testing/single-sign-on";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { fill, launch, openApp, press, restart, server, switchOn } from "../../../test/phone-app.tsx";
import { aPhone } from "../../../test/test-phone.tsx";

async function queueAPunch(person) {
  const phone = await openApp(person, "/clock");
  await screen.findByRole("button", { name: "Clock in" });
  phone.setOnline(false);
  await press("Clock in");
  await screen.findByText(/1 change waiting/);
  return phone;
}

/** Looks at the days around today, since the site's date may differ from UTC's. */
async function punchesOnServer({ device }, { id }) {
  const person = apiUser(server.url, { id, token: await device.secrets.get("token") }, device.network.fetch);
  const days = await Promise.all([1, 0, -1].map((count) => dayOf(person, daysAgo(count))));
  return days.flatMap(({ punches }) => punches.map(({ kind }) => kind));
}

async function requireSingleSignOn(company) {
  await server.addToProvider(company);
  await launch(Object.assign(aPhone(), { workAccount: workAccountOf(company.hr) }), "/settings/sign-in");
  await press("Continue with Acme ID");
  await switchOn("Require single sign-on");
  await press("Require it");
  // The requirement is in force once it refuses a session that was opened with a code.
  await waitFor(() => expect(company.manager.send("{ emailTopics }")).rejects.toThrow("SESSION_LAPSED"));
}

test("a queued punch arrives once the newly required second factor is set up through its link", async () => {
  const { hr, employee } = await server.aCompany();
  await changeRole(hr, employee, "finance");
  const phone = await queueAPunch(employee);
  await aSecondFactor(server, hr);
  await startRequiring(hr, "secondFactor");
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);

  phone.setOnline(true);
  await screen.findByText("Acme requires a second factor");
  await press("Set up");
  await press("Open my authenticator app");
  const [secret] = openUrl.mock.lastCall[0].match(/(?<=^otpauth:.*secret=)\w+/);
  await fill("Six-digit code", appCode(server, secret));
  await press("Turn on");

  await waitFor(async () => expect(await punchesOnServer(phone, employee)).toEqual(["in"]));
});

test("a queued punch arrives after the newly required single sign-on", async () => {
  const company = await server.aCompany();
  const phone = await queueAPunch(company.employee);
  await screen.unmount();
  await requireSingleSignOn(company);
  phone.workAccount = workAccountOf(company.employee);

  phone.setOnline(true);
  await restart(phone);
  await press("Sign in again");
  await press("Continue with Acme ID");

  await waitFor(async () => expect(await punchesOnServer(phone, company.employee)).toEqual(["in"]));
});
