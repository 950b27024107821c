import { render, screen } from "@testing-library/react-native";
import { fill, press, server, signIn } from "../../../test/phone-app.tsx";
import { aPhone } from "../../../test/test-phone.tsx";
import { AppAtChosenServer } from "../../app-at-chosen-server.tsx";
import { atChosenServer, chooseServer } from "../../session/chosen-server.ts";
import { storeSession } from "../../session/stored-session.ts";

/** Only the test server is really called. Every other address, the build's own too, answers with a web page. */
function aPhoneFromTheStore() {
  const { device } = aPhone({ serverUrl: "https://default.example" });
  const { fetch } = device.network;
  const aWebPage = { ok: true, status: 200, headers: new Map(), text: async () => "<html></html>" };
  device.network.fetch = async (url, init) => (String(url).startsWith(`${server.url}/`) ? fetch(url, init) : aWebPage);
  return device;
}

async function connectTo(address) {
  await render(<AppAtChosenServer device={aPhoneFromTheStore()} />);
  await press("Use my company's server");
  await fill("Server address", address);
  await press("Connect");
}

test("someone names their company's server and signs in there", async () => {
  const { employee } = await server.aCompany();

  await connectTo(server.url);
  await screen.findByRole("button", { name: server.url });
  await signIn(employee.email);

  expect(await screen.findByRole("button", { name: "Clock in" })).toBeOnTheScreen();
});

test("an address with no server of ours is refused", async () => {
  await connectTo("shop.example");

  expect(await screen.findByText(/No server for this app answers there/)).toBeOnTheScreen();
});

test("nothing that was stored for one server is there for another", async () => {
  const device = aPhoneFromTheStore();
  await storeSession(await atChosenServer(device), { token: "for the default server", viewer: {} });

  await chooseServer(device, server.url);

  const { secrets, storage } = await atChosenServer(device);
  expect([await secrets.get("token"), await storage.keys("")]).toEqual([null, []]);
});
