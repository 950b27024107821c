import { signInByCode } from "@hr/testing/accounts";
import { refusalOf } from "@hr/testing/api-user";
import { CREATE_ORGANISATION, NEW_ORGANISATION } from "@hr/testing/organisation";
import { expect, onTestFinished, test } from "vitest";
import { createCompany } from "../../../test/create-company.ts";
import { startTestServer } from "../../../test/test-server.ts";
import { lacksFounder, type SignUp } from "./founder.ts";

const FOUNDER = "fay@example.com";
const STRANGER = "sam@example.com";
const VIEWER = "{ viewer { mayCreateOrganisation } }";
const NOVA = { input: NEW_ORGANISATION };

/** The server that other tests share already has organisations. */
async function aNewServer(signUp: SignUp): ReturnType<typeof startTestServer> {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  Object.assign(server.runtime, signUp);
  return server;
}

test("the founder creates the first organisation, in whatever case they type their address", async () => {
  const server = await aNewServer({ openSignUp: false, founderEmail: FOUNDER });
  const founder = await signInByCode(server, "Fay@Example.com");

  expect(await founder.send(VIEWER)).toEqual({ mayCreateOrganisation: true });
  expect((await founder.send(CREATE_ORGANISATION, NOVA)).viewer.workplace.member.role).toBe("hr");
});

test.for([FOUNDER, undefined])(
  "with the founder %s, a stranger cannot create the first organisation",
  async (founderEmail) => {
    const server = await aNewServer({ openSignUp: false, founderEmail });
    const stranger = await signInByCode(server, STRANGER);

    expect(await stranger.send(VIEWER)).toEqual({ mayCreateOrganisation: false });
    expect(await refusalOf(stranger.send(CREATE_ORGANISATION, NOVA))).toMatchObject({ code: "SIGN_UP_CLOSED" });
  },
);

test("the founder cannot create a second organisation", async () => {
  const server = await aNewServer({ openSignUp: false, founderEmail: FOUNDER });
  await (await signInByCode(server, FOUNDER)).send(CREATE_ORGANISATION, NOVA);
  const founder = await signInByCode(server, FOUNDER);

  expect(await founder.send(VIEWER)).toEqual({ mayCreateOrganisation: false });
  expect(await refusalOf(founder.send(CREATE_ORGANISATION, NOVA))).toMatchObject({ code: "SIGN_UP_CLOSED" });
});

test("five requests at once from the founder create one organisation", async () => {
  const server = await aNewServer({ openSignUp: false, founderEmail: FOUNDER });
  const founder = await signInByCode(server, FOUNDER);

  await Promise.allSettled(Array.from({ length: 5 }, () => founder.send(CREATE_ORGANISATION, NOVA)));

  expect(await server.runtime.database.owner.selectFrom("organisations").select("name").execute()).toEqual([
    { name: "Nova" },
  ]);
});

test("with open sign-up, anyone creates an organisation", async () => {
  const server = await aNewServer({ openSignUp: true });
  const stranger = await signInByCode(server, STRANGER);

  expect((await stranger.send(CREATE_ORGANISATION, NOVA)).viewer.workplace.member.role).toBe("hr");
});

test("a server with open sign-up needs no founder", async () => {
  const { runtime } = await aNewServer({ openSignUp: true });

  await expect(lacksFounder(runtime.database.owner, runtime)).resolves.toBe(false);
});

test("a server that has an organisation needs no founder", async () => {
  const { runtime } = await aNewServer({ openSignUp: true });
  await createCompany(runtime);

  await expect(lacksFounder(runtime.database.owner, { openSignUp: false })).resolves.toBe(false);
});
