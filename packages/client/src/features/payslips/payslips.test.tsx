import {
  EMMA_CODE,
  payslipsSaying,
  PUBLISH_DELIVERY,
  readDelivery,
  setUpPayslips,
  uploadDelivery,
} from "@hr/testing/payslips";
import { deactivate } from "@hr/testing/people";
import { screen, waitFor } from "@testing-library/react-native";
import { gone, launch, openApp, openTab, press, server, signIn } from "../../../test/phone-app.tsx";
import { aPhone } from "../../../test/test-phone.tsx";

async function aCompanyWithAPayslip() {
  const company = await server.aCompany();
  await setUpPayslips(company);
  const id = await uploadDelivery(company.hr, await payslipsSaying(EMMA_CODE));
  await waitFor(async () => expect(await readDelivery(company.hr, id, "status")).toEqual({ status: "draft" }));
  await company.hr.send(PUBLISH_DELIVERY, { id });
  return company;
}

test("an employee opens a new payslip", async () => {
  const { employee } = await aCompanyWithAPayslip();
  const phone = await openApp(employee);

  await openTab("More");
  await press("My documents");
  await press(/Payslip for February 2027.*New/);

  await waitFor(() => expect(phone.sharedFiles[0]?.name).toBe("payslip-for-february-2027.pdf"));
  await gone("New");
});

test("a leaver signs in and fetches a payslip", async () => {
  const { hr, employee } = await aCompanyWithAPayslip();
  await deactivate(hr, employee);
  const phone = aPhone();
  await launch(phone);

  await signIn(employee.email);
  await screen.findByText("Your documents from Acme");
  await press(/Payslip for February 2027/);

  await waitFor(() => expect(phone.sharedFiles[0]?.name).toBe("payslip-for-february-2027.pdf"));
});
