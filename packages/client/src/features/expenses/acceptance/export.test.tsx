import { aReportOfThree } from "@hr/testing/expense-export";
import { readPdf } from "@hr/testing/pdf-files";
import { screen, waitFor } from "@testing-library/react-native";
import { readSheet } from "read-excel-file/node";
import { openApp, press, server } from "../../../../test/phone-app.tsx";

async function openReportOfThree() {
  const company = await server.aCompany();
  const phone = await openApp(company.employee, `/expense-reports/${await aReportOfThree(company)}`);
  await screen.findAllByText("€27.15");
  return phone;
}

async function share(phone, button) {
  await press(button);
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  return phone.sharedFiles.pop().bytes;
}

test("the PDF and the Excel file of a report list its three lines, with the total on the screen", async () => {
  const phone = await openReportOfThree();

  const [{ lines }] = await readPdf(await share(phone, "Export PDF"));
  const [headings, ...rows] = await readSheet(await share(phone, "Export Excel"));

  expect(lines.filter((line) => line.endsWith("US$10.05 €9.05"))).toHaveLength(3);
  expect(lines).toContain("Total €27.15");
  expect(rows.map((row) => row[headings.indexOf("Total (EUR)")])).toEqual([9.05, 9.05, 9.05, 27.15]);
});

test("exporting needs a connection", async () => {
  const phone = await openReportOfThree();
  phone.setOnline(false);

  await press("Export PDF");

  expect(await screen.findByRole("alert", { name: /You're offline/ })).toBeOnTheScreen();
});
