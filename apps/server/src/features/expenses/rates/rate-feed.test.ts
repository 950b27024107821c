import Fastify from "fastify";
import { expect, onTestFinished, test } from "vitest";
import { ecbRateFeed } from "./rate-feed.ts";

const FILE = `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube>
    <Cube time="2027-03-01"><Cube currency="USD" rate="1.0850"/><Cube currency="JPY" rate="163"/></Cube>
    <Cube time='2027-02-26'><Cube currency='USD' rate='1.09'/></Cube>
  </Cube>
</gesmes:Envelope>`;

async function aFeedThatAnswers(status, body) {
  const bank = Fastify().get("/", (_request, reply) => reply.code(status).send(body));
  onTestFinished(() => bank.close());
  return ecbRateFeed(await bank.listen({ host: "127.0.0.1", port: 0 }));
}

test("the bank's file gives a quote for each day and currency", async () => {
  const feed = await aFeedThatAnswers(200, FILE);

  expect(await feed.recentQuotes()).toEqual([
    { date: "2027-03-01", currency: "USD", perEuro: "1.0850" },
    { date: "2027-03-01", currency: "JPY", perEuro: "163" },
    { date: "2027-02-26", currency: "USD", perEuro: "1.09" },
  ]);
});

test("an error status fails the fetch", async () => {
  const feed = await aFeedThatAnswers(503, "");

  await expect(feed.recentQuotes()).rejects.toThrow("status 503");
});

test("a page that is not the bank's file fails the fetch", async () => {
  const feed = await aFeedThatAnswers(200, "<html><body>Maintenance</body></html>");

  await expect(feed.recentQuotes()).rejects.toThrow("Envelope");
});
