import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { createLog } from "../log.ts";
import { MailRefused } from "./mailer.ts";
import { smtpMailer } from "./smtp-mailer.ts";

const MAIL = { to: "ada@example.com", subject: "Hello", text: "Your week was approved." };

async function anSmtpServer({ oauth, ...handlers } = {}) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    authMethods: [oauth ? "XOAUTH2" : "PLAIN"],
    onAuth: ({ username, password, accessToken }, _session, done) =>
      done(null, { user: `${username} with ${password ?? accessToken}` }),
    onData(stream, { envelope, user }, done) {
      void text(stream).then((message) => {
        received.push({ user, to: envelope.rcptTo.map(({ address }) => address), message });
        done();
      });
    },
    ...handlers,
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => smtp.close());
  const url = `smtp://${oauth ? "hr%40example.com" : "hr:secret"}@127.0.0.1:${smtp.server.address().port}`;
  return { received, mailer: smtpMailer(url, "hr@example.com", oauth) };
}

/** By default it gives the tokens `token-1`, `token-2` and so on, each for an hour. */
async function aTokenEndpoint({ status = 200, ...answer } = {}) {
  const requests = [];
  const endpoint = createServer((request, response) => {
    void text(request).then((form) => {
      requests.push(Object.fromEntries(new URLSearchParams(form)));
      const token = status === 200 && { access_token: `token-${requests.length}`, expires_in: 3599 };
      response.writeHead(status).end(JSON.stringify({ ...token, ...answer }));
    });
  });
  await once(endpoint.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => endpoint.close());
  const tokenUrl = `http://127.0.0.1:${endpoint.address().port}`;
  return { requests, oauth: { tokenUrl, clientId: "app", clientSecret: "a+b~c", scope: "mail/.default" } };
}

async function errorAt(step, reply) {
  const refusal = Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
  const refuse = (_what, _session, done) => done(refusal);
  const refuseData = (stream, _session, done) => void text(stream).then(() => done(refusal));
  const { mailer } = await anSmtpServer({ [step]: step === "onData" ? refuseData : refuse });
  return mailer.send(MAIL).catch((error) => error);
}

function logLineOf(error) {
  const lines = [];
  createLog({ write: (line) => lines.push(line) }).error({ err: error }, "Failed.");
  return lines[0];
}

test("a mail reaches the SMTP server under the configured user", async () => {
  const { mailer, received } = await anSmtpServer();

  await mailer.send(MAIL);

  expect(received).toEqual([
    { user: "hr with secret", to: ["ada@example.com"], message: expect.stringContaining("Your week was approved.") },
  ]);
});

test("a line break in a subject adds no header", async () => {
  const { mailer, received } = await anSmtpServer();

  await mailer.send({ ...MAIL, subject: "Hello\r\nBcc: eve@example.com" });

  expect(received[0].message).not.toMatch(/^Bcc:/m);
});

test.for([
  ["550 5.1.1 No such user", "onRcptTo", { isPermanent: true, isAboutAddress: true }],
  ["550 No such user", "onRcptTo", { isPermanent: true, isAboutAddress: true }],
  ["452 4.2.2 Mailbox full", "onRcptTo", { isPermanent: false, isAboutAddress: true }],
  ["554 5.6.0 Bad content", "onData", { isPermanent: true, isAboutAddress: false }],
])("%s is the refusal of one mail", async ([reply, step, refusal]) => {
  expect(await errorAt(step, reply)).toMatchObject(refusal);
});

test.for([
  ["535 5.7.3 Authentication unsuccessful", "onAuth"],
  ["554 5.7.1 Relay access denied", "onRcptTo"],
  ["432 4.3.2 Concurrent connections limit exceeded", "onData"],
  ["554 5.2.2 mailbox full; STOREDRV.Submission.Exception:QuotaExceededException", "onData"],
  ["554 5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException", "onData"],
  ["550 5.4.5 Daily user sending limit exceeded", "onData"],
])("%s is a fault of our account, and not of the mail", async ([reply, step]) => {
  const error = await errorAt(step, reply);

  expect(error).not.toBeInstanceOf(MailRefused);
  expect(error.response).toBe(reply);
});

test("a refusal is logged with its codes and without the address", async () => {
  const line = logLineOf(await errorAt("onRcptTo", "550 5.1.1 ada@example.com is unknown"));

  expect(line).toContain('"response":"550 5.1.1"');
  expect(line).not.toContain("ada@");
});

test("with OAuth, the mailbox signs in with a token that the client got in its own name", async () => {
  const { oauth, requests } = await aTokenEndpoint();
  const { mailer, received } = await anSmtpServer({ oauth });

  await mailer.send(MAIL);

  expect(requests).toEqual([
    { grant_type: "client_credentials", client_id: "app", client_secret: "a+b~c", scope: "mail/.default" },
  ]);
  expect(received).toMatchObject([{ user: "hr@example.com with token-1" }]);
});

test("a refresh token is exchanged for the token", async () => {
  const { oauth, requests } = await aTokenEndpoint();
  const { mailer } = await anSmtpServer({ oauth: { ...oauth, refreshToken: "1//abc" } });

  await mailer.send(MAIL);

  expect(requests).toEqual([
    { grant_type: "refresh_token", client_id: "app", client_secret: "a+b~c", refresh_token: "1//abc" },
  ]);
});

test.for([
  [3599, "token-1"],
  [30, "token-2"],
])("after a token for %i seconds, the next mail is sent with %s", async ([seconds, token]) => {
  const { oauth } = await aTokenEndpoint({ expires_in: seconds });
  const { mailer, received } = await anSmtpServer({ oauth });

  await mailer.send(MAIL);
  await mailer.send(MAIL);

  expect(received[1].user).toBe(`hr@example.com with ${token}`);
});

test("the log says why a token was denied", async () => {
  const { oauth } = await aTokenEndpoint({ status: 401, error: "invalid_client" });
  const { mailer } = await anSmtpServer({ oauth });

  expect(await mailer.send(MAIL).catch(logLineOf)).toContain('"oauthError":"invalid_client"');
});
