import { apiUser, withApiUsers } from "./api-user.ts";

/** How a phone or web test arranges things on the server that `launchServer` started. */
export function remoteServer(request = fetch) {
  const url = process.env.TEST_SERVER_URL;

  async function mailTo(email: string) {
    return JSON.parse(await (await request(`${url}/test/mail/${email}`)).text());
  }

  async function post(path: string, body) {
    const headers = { "content-type": "application/json" };
    return (await request(`${url}${path}`, { method: "POST", headers, body: JSON.stringify(body) })).json();
  }

  return {
    url,
    mailTo,
    lastCodeTo: async (email: string) =>
      (await mailTo(email)).flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []).at(-1),
    aLapsedToken: async ({ email }) => (await request(`${url}/test/lapsed-tokens/${email}`, { method: "POST" })).text(),
    aCompany: async (settings = {}) => withApiUsers(url, await post("/test/companies", settings), request),
    /** Lets the identity provider sign in a company's people. */
    addToProvider: ({ hr }) => post("/test/provider-domains", { domain: hr.email.split("@")[1] }),
    anUntidyMonth: ({ id, hr }, month) => post("/test/untidy-months", { ...month, id, hrId: hr.id }),
    /** Adds a `siteHr`, an `otherSiteHr` or a `finance`. */
    aMember: async ({ id, hr, siteIds }, key: string) =>
      apiUser(url, await post(`/test/members/${key}`, { id, hrId: hr.id, siteIds }), request),
  };
}
