import { execFile } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { diskFileStore } from "@hr/server/src/files/file-store.ts";
import { fileSettings, openFileStore } from "@hr/server/src/files/settings.ts";
import { apiUser } from "@hr/testing/api-user";
import { anExpense } from "@hr/testing/expenses";
import { aReceipt, RECEIPT_LINK } from "@hr/testing/receipts";
import { expect, onTestFinished } from "vitest";
import { testWithTwoServers } from "./rig/fixtures.ts";

const open = ({ storage }, changes = {}) => openFileStore(fileSettings.parse({ ...storage.settings, ...changes }));

const test = testWithTwoServers.extend("bucket", ({ installation }) => open(installation));

async function aFolder() {
  const folder = await mkdtemp(join(tmpdir(), "hr-move-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

function move({ storage }, ...options) {
  const command = ["apps/server/src/files/move-command.ts", ...options];
  return promisify(execFile)(process.execPath, command, { env: storage.settings });
}

const aStoredReceipt = async (person) => aReceipt(person, await anExpense(person, { date: "2026-11-02" }));
const download = async (person, id) => person.download(await person.send(RECEIPT_LINK, { id }));

test("a receipt that one server took is given by another", async ({ servers, company }) => {
  const [atFirst, atSecond] = servers.map(({ url }) => apiUser(url, company.employee));

  const id = await aStoredReceipt(atFirst);

  expect((await download(atSecond, id)).toString("hex")).toMatch(/^ffd8.*ffd9$/);
});

test.for([0, 1, 20_000_000])("a stream of %i bytes comes back the same", async (length, { bucket }) => {
  const bytes = randomBytes(length);

  await bucket.write(`sizes/${length}`, Readable.from([bytes]));

  const { size, stream } = await bucket.open(`sizes/${length}`);
  expect([size, await bucket.sizeOf(`sizes/${length}`)]).toEqual([length, length]);
  expect(bytes.equals(await buffer(stream))).toBe(true);
});

test("a file that was removed twice is missing, however it is asked for", async ({ bucket }) => {
  await bucket.write("removed/a", randomBytes(1));

  await bucket.remove("removed/a");
  await bucket.remove("removed/a");

  for (const ask of [bucket.read, bucket.open, bucket.sizeOf]) expect(await ask("removed/a")).toBeNull();
});

test("a listing has the files of every page, and none of a folder with a longer name", async ({ bucket }) => {
  const keys = Array.from({ length: 1005 }, (_, number) => `paged/${number % 7}/${number}`);
  for (const key of [...keys, "paged-too/a"]) await bucket.write(key, randomBytes(1));

  const listed = await bucket.list("paged");

  expect(listed.map(({ key }) => key).sort()).toEqual(keys.sort());
});

test("a write whose answer is lost is stored", async ({ installation, bucket }) => {
  let replies = 0;
  installation.storage.line.dropsReply = () => ++replies === 1;

  await bucket.write("lost/a", Readable.from([Buffer.from("receipt")]));

  expect(String(await bucket.read("lost/a"))).toBe("receipt");
});

test("a wrong key stops the start with the setting's name", async ({ installation }) => {
  await expect(open(installation, { S3_SECRET_ACCESS_KEY: "wrong" })).rejects.toThrow("check S3_SECRET_ACCESS_KEY");
});

test("a bucket that does not exist stops the start", async ({ installation }) => {
  const S3_BUCKET_URL = `${installation.storage.settings.S3_BUCKET_URL}-missing`;

  await expect(open(installation, { S3_BUCKET_URL })).rejects.toThrow("NoSuchBucket");
});

test("a receipt opens after its folder was moved to the bucket", async ({ installation, bucket, company }) => {
  const id = await aStoredReceipt(company.employee);
  const original = await download(company.employee, id);
  const [folder, own] = [await aFolder(), `org/${company.id}`];
  await cp(join(installation.filesFolder, own), join(folder, own), { recursive: true });
  await bucket.removeOlderThan(own, new Date("2100-01-01"));

  const { stdout } = await move(installation, folder);

  expect(stdout).toContain("Files: 2. Copied: 2.");
  expect(await download(company.employee, id)).toEqual(original);
});

test("a move that is killed and run again loses nothing", async ({ installation, bucket }) => {
  const folder = await aFolder();
  const keys = Array.from({ length: 100 }, () => `org/killed/${randomUUID()}`);
  for (const key of keys) await diskFileStore(folder).write(key, Buffer.from(key));

  const firstRun = move(installation, folder, "--delete");
  let replies = 0;
  installation.storage.line.dropsReply = () => ++replies === 100 && firstRun.child.kill("SIGKILL");
  await expect(firstRun).rejects.toMatchObject({ signal: "SIGKILL" });
  await move(installation, folder, "--delete");

  expect((await Promise.all(keys.map(bucket.read))).map(String)).toEqual(keys);
  expect(await diskFileStore(folder).list("org")).toEqual([]);
});
