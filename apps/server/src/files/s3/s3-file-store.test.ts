// The answers that a real server does not give on demand. `drills/bucket.test.ts` runs the store against a real one.
import { once } from "node:events";
import { createServer } from "node:http";
import { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { s3FileStore } from "./s3-file-store.ts";

const ok = (body) => (response) => response.end(body);
const error = (status, code) => (response) => response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
const cut = (response) => response.destroy();
const half = (response) => response.writeHead(200, { "content-length": 7 }).write("rec", () => cut(response));
const silence = () => {};

const ENTRY = "<Contents><Key>org/a</Key><LastModified>2027-03-01T08:00:00.000Z</LastModified></Contents>";
const LAST_PAGE = `<ListBucketResult><IsTruncated>false</IsTruncated>${ENTRY}</ListBucketResult>`;

/** Gives these answers in turn, and then repeats the last. */
async function aBucket(answers, silenceMs = 15_000) {
  const requests = [];
  const server = createServer((request, response) => {
    void text(request).then((body) => {
      requests.push({ url: request.url, md5: request.headers["content-md5"], body });
      (answers[requests.length - 1] ?? answers.at(-1))(response);
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/hr`;
  const files = s3FileStore(
    { url, region: "eu-south-1", accessKeyId: "id", secretAccessKey: "key" },
    { silenceMs, pauseMs: 0 },
  );
  return { files, requests };
}

test.for([
  ["InternalError", error(500, "InternalError")],
  ["SlowDown", error(503, "SlowDown")],
  ["RequestTimeout", error(400, "RequestTimeout")],
  ["a cut connection", cut],
])("after %s, a file that came as a stream is sent again whole", async ([, failure]) => {
  const { files, requests } = await aBucket([failure, ok()]);

  await files.write("org/a", Readable.from([Buffer.from("a"), Buffer.from("bc")]));

  expect(requests[1]).toEqual({ url: "/hr/org/a", body: "abc", md5: "kAFQmDzST7DWlj99KOF/cg==" });
});

test.for([
  ["SlowDown", 3, 503],
  ["AccessDenied", 1, 403],
])("a request that always gets %s is made %i times", async ([code, attempts, status]) => {
  const { files, requests } = await aBucket([error(status, code)]);

  await expect(files.read("org/a")).rejects.toMatchObject({ code });
  expect(requests).toHaveLength(attempts);
});

test("a file whose answer breaks off is read again", async () => {
  const { files } = await aBucket([half, ok("receipt")]);

  expect(String(await files.read("org/a"))).toBe("receipt");
});

test("a request that gets no answer is made again", async () => {
  const { files } = await aBucket([silence, ok("receipt")], 500);

  expect(String(await files.read("org/a"))).toBe("receipt");
});

test("a missing bucket is not taken for a missing file", async () => {
  const { files } = await aBucket([error(404, "NoSuchBucket")]);

  await expect(files.read("org/a")).rejects.toMatchObject({ code: "NoSuchBucket" });
});

test("a listing goes on past an empty page", async () => {
  const next = "<IsTruncated>true</IsTruncated><NextContinuationToken>01+/=</NextContinuationToken>";
  const { files, requests } = await aBucket([ok(`<ListBucketResult>${next}</ListBucketResult>`), ok(LAST_PAGE)]);

  expect(await files.list("org")).toEqual([{ key: "org/a", writtenAt: new Date("2027-03-01T08:00:00Z") }]);
  expect(requests[1].url).toBe("/hr/?list-type=2&prefix=org%2F&continuation-token=01%2B%2F%3D");
});

test("a listing whose XML is cut short is asked for again", async () => {
  const { files } = await aBucket([ok("<ListBucketResult><IsTruncated>false</IsTruncated>"), ok(LAST_PAGE)]);

  expect(await files.list("org")).toHaveLength(1);
});

test("content that fails halfway never reaches the bucket", async () => {
  const { files, requests } = await aBucket([ok()]);
  async function* halfAFile() {
    yield Buffer.from("a");
    throw new Error("The sender hung up.");
  }

  await expect(files.write("org/a", halfAFile())).rejects.toThrow("hung up");
  expect(requests).toEqual([]);
});
