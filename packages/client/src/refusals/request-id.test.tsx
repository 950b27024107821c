import { screen } from "@testing-library/react-native";
import { openApp, press, server } from "../../test/phone-app.tsx";
import { aPhone } from "../../test/test-phone.tsx";
import { createApi } from "../api/create-api.ts";

const FAULT = { errors: [{ message: "Failed.", extensions: { code: "SERVER_FAULT", requestId: "5f3a9c1e" } }] };
const FAULT_OF_A_FILE = { status: 500, headers: new Headers({ "X-Request-Id": "5f3a9c1e" }) };

function aPhoneWithAFaultAt(operation) {
  const phone = aPhone();
  const { fetch } = phone.device.network;
  const fault = () => new Response(JSON.stringify(FAULT), { headers: { "content-type": "application/json" } });
  phone.device.network.fetch = async (url, request) =>
    request.body.includes(operation) ? fault() : fetch(url, request);
  return phone;
}

test("a load that fails shows the request's id", async () => {
  const { hr } = await server.aCompany();

  await openApp(hr, "/people", aPhoneWithAFaultAt("query People("));

  expect(await screen.findByText(/could not finish this.*Reference: 5f3a9c1e/)).toBeOnTheScreen();
});

test("a queued write that fails shows the request's id", async () => {
  const { employee } = await server.aCompany();
  const phone = aPhoneWithAFaultAt("mutation Punch");
  const punch = { id: "first", position: 1, command: "punch.1", refusal: null, ownFailures: 7 };
  const payload = { kind: "in", at: "2027-03-01T08:00:00Z" };
  await phone.device.storage.set(`queue/${employee.id}/000000001/first`, JSON.stringify({ ...punch, payload }));
  await openApp(employee, "/expenses", phone);

  await press("1 change keeps failing. Review it");

  expect(await screen.findByText(/Reference: 5f3a9c1e/)).toBeOnTheScreen();
});

test("an upload that fails has the request's id", async () => {
  const { employee } = await server.aCompany();
  const device = { ...aPhone().device, files: { upload: async () => FAULT_OF_A_FILE } };
  const api = createApi(device, { headers: () => ({ authorization: `Bearer ${employee.token}` }) });

  await expect(api.upload({ bytes: 1 })).rejects.toMatchObject({ requestId: "5f3a9c1e" });
});

test("a download that would fail has the request's id", async () => {
  const device = { ...aPhone().device, network: { fetch: async () => FAULT_OF_A_FILE } };

  await expect(createApi(device, {}).checkDownload("/files/a")).rejects.toMatchObject({ requestId: "5f3a9c1e" });
});
