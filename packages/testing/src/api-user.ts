// Calls the API over HTTP as a person would. The server, phone and web tests all arrange their data with it.
import { randomUUID } from "node:crypto";

/** `send` gives the value of a document's one field, or throws an error that carries the refusal's code. */
export function apiUser(serverUrl: string, person = {}, request = fetch) {
  async function send(query: string, variables = {}) {
    const response = await request(`${serverUrl}/graphql`, {
      method: "POST",
      headers: { "content-type": "application/json", ...(person.token && { authorization: `Bearer ${person.token}` }) },
      body: JSON.stringify({ query, variables }),
    });
    const { data, errors } = JSON.parse(await response.text());
    if (errors) throw Object.assign(new Error(errors[0].message), errors[0].extensions);
    return Object.values(data)[0];
  }

  return {
    ...person,
    send,
    /** The `write` argument of a queued mutation. */
    newWrite: () => ({ id: randomUUID(), memberId: person.id ?? randomUUID() }),
    async upload(bytes) {
      const { id, link } = await send("mutation { createUpload { id link } }");
      await request(`${serverUrl}${link}`, {
        method: "PUT",
        headers: { "content-type": "application/octet-stream" },
        body: bytes,
      });
      return id;
    },
    download: async (link: string) => Buffer.from(await (await request(`${serverUrl}${link}`)).arrayBuffer()),
  };
}

/** A company whose people are API users: `hr`, `manager`, `employee`, `colleague`, `otherManager`, `consultant`. */
export function withApiUsers(serverUrl: string, { people, ...company }, request = fetch) {
  const users = Object.entries(people).map(([key, person]) => [key, apiUser(serverUrl, person, request)]);
  return { ...company, ...Object.fromEntries(users) };
}

/** Awaits a call that is expected to be refused, and gives the refusal. */
export function refusalOf(call: Promise<unknown>) {
  return call.then(
    () => Promise.reject(new Error("Expected a refusal, but the server accepted.")),
    ({ code, field, values }) => ({ code, field, values }),
  );
}
