import { once } from "node:events";
import { globSync, readFileSync } from "node:fs";
import { apiUser, refusalOf } from "@hr/testing/api-user";
import { getIntrospectionQuery, parse, print, separateOperations } from "graphql";
import { createClient } from "graphql-ws";
import { expect, onTestFinished } from "vitest";
import { test } from "../../test/fixtures.ts";

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index)).join(" ");
const doubling = (n) => `fragment f${n} on NoticePage { ...f${n + 1} ...f${n + 1} }`;

const TOO_MUCH = [
  ["20000 characters", `{ __typename ${" ".repeat(20_000)} }`],
  ["2000 tokens", `{ notices(page: [${times(2000, () => "1")}]) { nextOffset } }`],
  ["16 levels of depth", `{ ${"a { ".repeat(16)} a ${"}".repeat(16)} }`],
  ["25 root fields", `{ ${times(26, (n) => `a${n}: notices { nextOffset }`)} }`],
  ["30 aliases", `{ notices { ${times(31, (n) => `a${n}: nextOffset`)} } }`],
  ["50000 values", `{ notices { ${times(251, () => "nextOffset")} } }`],
  ["500 fields and fragments", `{ notices { ...f0 } } ${times(40, doubling)}`],
];

test.for(TOO_MUCH)("a document of over %s is refused", async ([limit, document], { server }) => {
  await expect(apiUser(server.url).send(document)).rejects.toMatchObject({
    code: "BAD_REQUEST",
    message: expect.stringContaining(limit),
  });
});

test("a fragment that contains itself is refused", async ({ server }) => {
  const refusal = await refusalOf(apiUser(server.url).send("{ ...loop } fragment loop on Query { ...loop }"));

  expect(refusal.code).toBe("BAD_REQUEST");
});

test("every document of the app is within the limits", async ({ server }) => {
  const sources = globSync("packages/client/src/**/*.{ts,tsx}").map((path) => readFileSync(path, "utf8"));
  const documents = separateOperations(
    parse(
      sources
        .join()
        .match(/(?<=graphql\(\s*`)[^`]+/g)
        .join("\n"),
    ),
  );
  const refused = [];

  for (const [name, document] of Object.entries(documents)) {
    // Under a name that it lacks, the document is checked and not run.
    const body = { query: print(document), operationName: "Absent", variables: {} };
    const { errors } = (await server.app.inject({ method: "POST", url: "/graphql", body })).json();
    if (!errors[0].message.includes("Absent")) refused.push(`${name}: ${errors[0].message}`);
  }

  expect(refused).toEqual([]);
});

test("tools can still read the schema", async ({ server }) => {
  expect(await apiUser(server.url).send(getIntrospectionQuery())).toMatchObject({ queryType: { name: "Query" } });
});

test("a body of over 1 MB is refused", async ({ server }) => {
  const body = { query: "{ __typename }", variables: { note: "x".repeat(1024 * 1024) } };

  const { errors } = (await server.app.inject({ method: "POST", url: "/graphql", body })).json();

  expect(errors).toEqual([{ message: "Request body is too large", extensions: { code: "BAD_REQUEST" } }]);
});

test("a page of over 200 rows is refused", async ({ company: { employee } }) => {
  const refusal = await refusalOf(employee.send("{ notices(page: { limit: 201 }) { nextOffset } }"));

  expect(refusal).toEqual({ code: "NUMBER_TOO_BIG", field: "limit", values: { limit: 200 } });
});

test("a mutation cannot be sent by GET", async ({ server, company: { employee } }) => {
  const headers = { authorization: `Bearer ${employee.token}` };

  const response = await server.app.inject({ url: "/graphql", query: { query: "mutation { signOut }" }, headers });

  expect(response.json()).toMatchObject({ data: null, errors: [{ extensions: { code: "BAD_REQUEST" } }] });
});

test("a socket's eleventh subscription is refused", async ({ server, company: { employee } }) => {
  const connectionParams = { authorization: `Bearer ${employee.token}` };
  const client = createClient({ url: `${server.url.replace("http", "ws")}/graphql`, connectionParams });
  onTestFinished(() => client.dispose());
  const subscribe = () => client.iterate({ query: "subscription { changes }" }).next();
  await Promise.all(Array.from({ length: 10 }, subscribe));

  await expect(subscribe()).rejects.toMatchObject([{ message: "A socket may start at most 10 subscriptions." }]);
});

test("a socket that sends a message of over 4 kB is closed as too big", async ({ server }) => {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/graphql`, "graphql-transport-ws");
  await once(socket, "open");

  socket.send(JSON.stringify({ type: "connection_init", payload: { note: "x".repeat(4096) } }));

  expect((await once(socket, "close"))[0].code).toBe(1009);
});
