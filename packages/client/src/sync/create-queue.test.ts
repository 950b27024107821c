import { Refusal } from "@hr/rules/refusals/refusal";
import { aPhoneWith, aServer, note, settle, startQueue } from "../../test/note-queue.ts";
import { aPhone } from "../../test/test-phone.tsx";
import { Outage } from "../api/outage.ts";
import { createQueue } from "./create-queue.ts";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("writes that were queued before a restart are sent in order", async () => {
  const server = aServer();

  startQueue(await aPhoneWith({ name: "in" }, { name: "out" }, { name: "taxi" }), server);
  await settle();

  expect(server.received).toEqual(["in", "out", "taxi"]);
});

test("a write that was sent leaves the disk", async () => {
  const phone = await aPhoneWith({ name: "in" });

  startQueue(phone, aServer());
  await settle();

  expect(await phone.device.storage.keys("")).toEqual([]);
});

test("a write whose answer was lost is sent again under the same id", async () => {
  const server = aServer({ in: new Outage("unreachable") });
  startQueue(await aPhoneWith({ name: "in" }), server);
  await settle();

  server.failures = {};
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.tries).toEqual([server.tries[0], server.tries[0]]);
});

test("a write that was turned away for coming too fast is sent again", async () => {
  const server = aServer({ in: new Refusal("TOO_MANY_TRIES") });
  startQueue(await aPhoneWith({ name: "in" }, { name: "out" }), server);
  await settle();

  server.failures = {};
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.received).toEqual(["in", "out"]);
});

test("a write that cannot get through keeps later ones behind it", async () => {
  const server = aServer({ in: new Outage("fault") });

  startQueue(await aPhoneWith({ name: "in" }, { name: "out" }), server);
  await settle();

  expect(server.received).toEqual([]);
});

test("a photo that cannot get through does not hold back a punch", async () => {
  const server = aServer({ photo: new Outage("fault") });

  startQueue(await aPhoneWith({ name: "photo", mayFallBehind: true }, { name: "in" }), server);
  await settle();

  expect(server.received).toEqual(["in"]);
});

test("a refused write holds back only what depends on it", async () => {
  const server = aServer({ taxi: new Refusal("STALE_EDIT") });

  startQueue(
    await aPhoneWith({ name: "taxi", changes: "taxi" }, { name: "receipt", needs: ["taxi"] }, { name: "in" }),
    server,
  );
  await settle();

  expect(server.received).toEqual(["in"]);
});

test("a refused write keeps its reason over a restart", async () => {
  const phone = await aPhoneWith({ name: "taxi" });
  const first = startQueue(phone, aServer({ taxi: new Refusal("STALE_EDIT") }));
  await settle();
  first.stop();

  const queue = startQueue(phone, aServer());
  await settle();

  expect(queue.get()).toMatchObject([{ state: "refused", refusal: { code: "STALE_EDIT" } }]);
});

test("a fixed write goes before the writes that waited for it", async () => {
  const server = aServer({ taxi: new Refusal("STALE_EDIT") });
  const queue = startQueue(
    await aPhoneWith({ name: "taxi", changes: "taxi" }, { name: "receipt", needs: ["taxi"] }),
    server,
  );
  await settle();

  await queue.resend(queue.get()[0], { name: "fixed taxi", changes: "taxi" });
  await settle();

  expect(server.received).toEqual(["fixed taxi", "receipt"]);
});

test("discarding a write also drops those that depend on it", async () => {
  const server = aServer({ taxi: new Refusal("STALE_EDIT") });
  const queue = startQueue(
    await aPhoneWith({ name: "taxi", changes: "taxi" }, { name: "receipt", needs: ["taxi"] }),
    server,
  );
  await settle();

  await queue.discard(queue.get()[0].id);

  expect(queue.get()).toEqual([]);
});

test("a lapsed session pauses the queue and refuses nothing", async () => {
  const server = aServer({ in: new Refusal("SESSION_LAPSED") });

  const queue = startQueue(await aPhoneWith({ name: "in" }), server);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(server.tries).toHaveLength(1);
  expect(queue.get()).toMatchObject([{ state: "pending" }]);
});

test("a colleague on the same phone neither sees nor sends another's writes", async () => {
  const server = aServer();

  const queue = startQueue(await aPhoneWith({ name: "in" }), server, "carlo");
  await settle();

  expect([queue.get(), server.tries]).toEqual([[], []]);
});

test("a write that the disk cannot take is not shown as pending", async () => {
  const phone = aPhone();
  phone.device.storage.set = () => Promise.reject(new Error("The disk is full."));
  const queue = startQueue(phone, aServer());

  await expect(queue.add(note, { name: "in" })).rejects.toThrow("The disk is full.");

  expect(queue.get()).toEqual([]);
});

function startInBackground(phone, api) {
  return createQueue({ device: phone.device, api, memberId: "emma", commands: [note], showResults: null }).start();
}

test("the app and the background task together send each write once, in order", async () => {
  const phone = await aPhoneWith({ name: "in" }, { name: "out" });
  const server = aServer();

  startInBackground(phone, server);
  startQueue(phone, server);
  await settle();

  expect(server.received).toEqual(["in", "out"]);
});

test("a write sent in the background stays in view while the app is offline", async () => {
  const phone = await aPhoneWith({ name: "in" });
  startInBackground(phone, aServer());
  await settle();
  phone.setOnline(false);

  const queue = startQueue(phone, aServer());
  await settle();

  expect(queue.get()).toMatchObject([{ state: "sent" }]);
});

test("a write sent in the background leaves the disk once the app is online", async () => {
  const phone = await aPhoneWith({ name: "in" });
  startInBackground(phone, aServer());
  await settle();

  startQueue(phone, aServer());
  await settle();

  expect(await phone.device.storage.keys("")).toEqual([]);
});
