import { aPhone } from "../../test/test-phone.tsx";
import { removeOrphanedFiles } from "./remove-orphaned-files.ts";

const HOUR = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function anOrphanedPhoto() {
  const { device, chosenFiles } = aPhone();
  chosenFiles.push({ name: "taxi.jpg", mediaType: "image/jpeg", bytes: [1] });
  const [photo] = await device.photos.pick();
  await removeOrphanedFiles(device);
  return { device, photo };
}

test.each([
  [23, true],
  [24, false],
])("a photo that no write names stays for a day: after %i hours it is there: %s", async (hours, isThere) => {
  const { device, photo } = await anOrphanedPhoto();

  jest.advanceTimersByTime(hours * HOUR);
  await removeOrphanedFiles(device);

  expect(await device.files.has(photo)).toBe(isThere);
});

test("a photo stays while any record names it, even a damaged one for another server", async () => {
  const { device, photo } = await anOrphanedPhoto();
  await device.storage.set("elsewhere__queue/carl/000000001/a", `{"payload":{"file":{"key":"${photo.key}","na`);

  jest.advanceTimersByTime(24 * HOUR);
  await removeOrphanedFiles(device);

  expect(await device.files.has(photo)).toBe(true);
});
