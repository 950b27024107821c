import { Refusal } from "@hr/rules/refusals/refusal";
import { aPhoneWith, aServer, note, settle, startQueue } from "../../test/note-queue.ts";
import { Outage } from "../api/outage.ts";

const FIRST_KEY = "queue/emma/000000000/first";
const aRecord = (fields) => JSON.stringify({ id: "first", position: 0, refusal: null, ...fields });
const UNREADABLE = [
  ["that is cut short", '{"id":"fir'],
  ["from a later release", aRecord({ command: "note.2", payload: { name: "taxi" } })],
  ["with a payload of the wrong shape", aRecord({ command: "note.1", payload: 7 })],
];

const manyNotes = (count) => Array.from({ length: count }, (_, index) => ({ name: `note ${index}` }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(UNREADABLE)("a record %s is shown as unreadable, and holds back no other", async (_, record) => {
  const phone = await aPhoneWith({ name: "in" });
  await phone.device.storage.set(FIRST_KEY, record);
  const server = aServer();

  const queue = startQueue(phone, server);
  await settle();

  expect(server.received).toEqual(["in"]);
  expect(queue.get()).toMatchObject([{ state: "refused", refusal: { code: "WRITE_UNREADABLE" } }]);
});

test.each(UNREADABLE)("a record %s stays as it is until it is discarded", async (_, record) => {
  const phone = await aPhoneWith();
  await phone.device.storage.set(FIRST_KEY, record);
  const queue = startQueue(phone, aServer());
  await settle();

  await queue.resend(queue.get()[0]);
  expect(await phone.device.storage.get(FIRST_KEY)).toBe(record);

  await queue.discard("first");
  expect(await phone.device.storage.get(FIRST_KEY)).toBeNull();
});

test("a write whose file is gone is parked, so that it can be discarded", async () => {
  const phone = await aPhoneWith({ name: "photo", files: [{ key: "gone" }] });

  const queue = startQueue(phone, aServer({ photo: new Outage("unreachable") }));
  await settle();

  expect(queue.get()).toMatchObject([{ state: "refused", refusal: { code: "KEPT_FILE_GONE" } }]);
});

const TEN_MINUTES = 600_000;

test("a write that alone fails every time ends up holding back only what depends on it", async () => {
  const server = aServer({ taxi: new Outage("fault") });
  const phone = await aPhoneWith({ name: "taxi", changes: "a" }, { name: "tip", changes: "a" }, { name: "in" });

  startQueue(phone, server);
  await jest.advanceTimersByTimeAsync(TEN_MINUTES);

  expect(server.received).toEqual(["in"]);
});

test("writes keep their order however long the server fails for all", async () => {
  const server = { ...aServer({ in: new Outage("fault") }), isServing: async () => false };

  startQueue(await aPhoneWith({ name: "in" }, { name: "out" }), server);
  await jest.advanceTimersByTimeAsync(TEN_MINUTES);

  expect(server.received).toEqual([]);
});

async function aPhoneWithAStuckTaxi() {
  const phone = await aPhoneWith({ name: "taxi" });
  const queue = startQueue(phone, aServer({ taxi: new Outage("fault") }));
  await jest.advanceTimersByTimeAsync(TEN_MINUTES);
  queue.stop();
  return phone;
}

test("after a restart, a punch does not wait for a stuck write", async () => {
  const server = aServer({ taxi: new Outage("fault") });
  const queue = startQueue(await aPhoneWithAStuckTaxi(), server);
  await settle();

  await queue.add(note, { name: "in" });
  await settle();

  expect(server.received).toEqual(["in"]);
});

test("a stuck write arrives once the server is fixed", async () => {
  const server = aServer();

  startQueue(await aPhoneWithAStuckTaxi(), server);
  await settle();

  expect(server.received).toEqual(["taxi"]);
});

test("a write that is discarded on its way is not brought back by its refusal", async () => {
  const queue = startQueue(await aPhoneWith({ name: "photo" }), {
    async request(_name, { id }) {
      await queue.discard(id);
      throw new Refusal("FILE_TOO_LARGE");
    },
  });

  await settle();

  expect(queue.get()).toEqual([]);
});

async function twoTabsShowingARefusal() {
  const phone = await aPhoneWith({ name: "taxi" });
  const server = aServer({ taxi: new Refusal("STALE_EDIT") });
  const [first, second] = [startQueue(phone, server), startQueue(phone, server)];
  await settle();
  return { phone, server, first, second, refused: second.get()[0] };
}

test("trying again in one tab does not bring back what another has discarded", async () => {
  const { phone, first, second, refused } = await twoTabsShowingARefusal();

  await first.discard(refused.id);
  await second.resend(refused);

  expect(await phone.device.storage.keys("")).toEqual([]);
});

test("fixing what another tab has discarded is refused, not dropped in silence", async () => {
  const { first, second, refused } = await twoTabsShowingARefusal();

  await first.discard(refused.id);

  await expect(second.resend(refused, { name: "fixed taxi" })).rejects.toMatchObject({ code: "STALE_EDIT" });
});

test("trying again in one tab does not undo another's repair", async () => {
  const { phone, server, first, second, refused } = await twoTabsShowingARefusal();
  phone.setOnline(false);

  await first.resend(refused, { name: "fixed taxi" });
  await second.resend(refused);
  phone.setOnline(true);
  await settle();

  expect(server.received).toEqual(["fixed taxi"]);
});

test("a long queue reads each record three times, not once for every step", async () => {
  const phone = await aPhoneWith();
  phone.setOnline(false);
  const read = jest.spyOn(phone.device.storage, "get");
  const queue = startQueue(phone, aServer());

  for (const payload of manyNotes(100)) await queue.add(note, payload);
  phone.setOnline(true);
  await settle();

  expect(read).toHaveBeenCalledTimes(300);
});

test("on a connection that fails every other time, the waits do not grow", async () => {
  let tries = 0;
  const queue = startQueue(await aPhoneWith(...manyNotes(10)), {
    isServing: async () => true,
    async request() {
      if (++tries % 2 === 1) throw new Outage("unreachable");
    },
  });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(queue.get()).toEqual([]);
});
