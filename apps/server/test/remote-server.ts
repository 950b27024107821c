import { withApiUsers } from "./api-user.ts";

/** How a phone or web test arranges things on the server that `launchServer` started. */
export function remoteServer(request = fetch) {
  const url = process.env.TEST_SERVER_URL;

  async function mailTo(email: string) {
    return JSON.parse(await (await request(`${url}/test/mail/${email}`)).text());
  }

  return {
    url,
    mailTo,
    lastCodeTo: async (email: string) =>
      (await mailTo(email)).flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []).at(-1),
    aLapsedToken: async ({ email }) => (await request(`${url}/test/lapsed-tokens/${email}`, { method: "POST" })).text(),
    async aCompany(settings = {}) {
      const response = await request(`${url}/test/companies`, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(settings),
      });
      return withApiUsers(url, await response.json(), request);
    },
  };
}
