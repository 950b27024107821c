import { expect } from "vitest";
import { test } from "../../test/fixtures.ts";
import { downloadLink, uploadLink } from "./signed-links.ts";

async function aLinkTo(server, key) {
  await server.runtime.files.write(key, Buffer.from(key));
  return downloadLink(server.runtime, key, "Città.pdf");
}

test("a link gives the file as a download", async ({ server }) => {
  const response = await server.app.inject(await aLinkTo(server, "org/1/a"));

  expect(response.body).toBe("org/1/a");
  expect(response.headers).toMatchObject({
    "content-type": "application/pdf",
    "content-disposition": expect.stringMatching(/^attachment/),
  });
});

test("the app can ask whether a link works without getting the file", async ({ server }) => {
  const response = await server.app.inject({ method: "HEAD", url: await aLinkTo(server, "org/1/a") });

  expect([response.statusCode, response.body]).toEqual([200, ""]);
});

test("a link expires after 15 minutes", async ({ server }) => {
  const link = await aLinkTo(server, "org/1/a");

  server.setTime("2027-03-01T09:15:00+01:00");

  expect((await server.app.inject(link)).statusCode).toBe(403);
});

test("a link does not give another file", async ({ server }) => {
  await aLinkTo(server, "org/2/a");
  const link = await aLinkTo(server, "org/1/a");

  expect((await server.app.inject(link.replace("org/1", "org/2"))).statusCode).toBe(403);
});

test("a link whose time was extended gives nothing", async ({ server }) => {
  const link = await aLinkTo(server, "org/1/a");

  expect((await server.app.inject(link.replace("expires=1", "expires=2"))).statusCode).toBe(403);
});

test("an upload that does not declare its size is cut off at 10 MB, and leaves no file", async ({ server }) => {
  const body = ReadableStream.from(Array.from({ length: 11 }, () => Buffer.alloc(1024 * 1024)));

  const response = await fetch(server.url + uploadLink(server.runtime, "org/1/long"), {
    method: "PUT",
    body,
    duplex: "half",
  });

  expect(response.status).toBe(413);
  expect(await server.runtime.files.read("org/1/long")).toBeNull();
});

test("a download link does not take an upload", async ({ server }) => {
  const url = await aLinkTo(server, "org/1/a");

  expect((await server.app.inject({ method: "PUT", url, body: "new" })).statusCode).toBe(403);
});

test("an upload over 10 MB is refused", async ({ server }) => {
  const response = await server.app.inject({
    method: "PUT",
    url: uploadLink(server.runtime, "org/1/big"),
    headers: { "content-type": "application/octet-stream" },
    body: Buffer.alloc(10 * 1024 * 1024 + 1),
  });

  expect(response.json()).toEqual({ code: "FILE_TOO_LARGE" });
});
