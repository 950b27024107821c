import { daysAgo } from "@hr/testing/attendance";
import { aWorker } from "@hr/testing/people";
import { attlog } from "@hr/testing/punch-files";
import { screen } from "@testing-library/react-native";
import { openApp, press, server } from "../../../../test/phone-app.tsx";

test("a ZKTeco file is imported without a question", async () => {
  const company = await server.aCompany();
  await aWorker(company, { badgeNumber: "7" });
  const file = attlog(...["08:00:00 in", "08:00:03 in", "17:00:00 out"].map((punch) => `7 ${daysAgo(3)} ${punch}`));
  const phone = await openApp(company.hr, "/punch-files");
  phone.chosenFiles = [{ name: "1_attlog.dat", mediaType: "", bytes: Buffer.from(file) }];

  await press("Import a file");
  await press("Choose a file");
  await press("Import");

  expect(await screen.findByText(/3 punches · 1 double tap/)).toBeOnTheScreen();
});
