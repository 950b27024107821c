import { expect, test } from "vitest";
import { databaseUrl } from "../../dev/local-database.ts";
import { aPostgresThatAnswers, aRefusal, CERTIFICATE_FILE, PASSWORD_REQUEST } from "../../test/loopback-postgres.ts";
import { StartupError } from "../startup-error.ts";
import { connect } from "./check-connection.ts";

async function failureOf(url: string): Promise<string> {
  try {
    await (await connect(url)).end();
  } catch (error) {
    if (error instanceof StartupError) return error.message;
    throw error;
  }
  throw new Error("Expected a failure, but the connection opened.");
}

test("a refusal by pg_hba.conf is quoted, with the way to turn on TLS", async () => {
  const port = await aPostgresThatAnswers(aRefusal("28000", "ClientAuthentication", "no pg_hba.conf entry"));

  expect(await failureOf(`postgres://hr:tulip@127.0.0.1:${port}/hr`)).toBe(
    "PostgreSQL refused the connection (no pg_hba.conf entry): if it requires TLS, add `?sslmode=verify-full&sslrootcert=<file>` to DATABASE_URL; otherwise check its pg_hba.conf.",
  );
});

test("a missing role is reported with the command that makes it", async () => {
  const port = await aPostgresThatAnswers(aRefusal("28000", "InitializeSessionUserId", 'role "hr" does not exist'));

  expect(await failureOf(`postgres://hr:tulip@127.0.0.1:${port}/hr`)).toBe(
    'PostgreSQL refused the connection (role "hr" does not exist): if the role is missing, make it with `sudo -u postgres createuser --createdb hr`.',
  );
});

test("a wrong password on a trusted TLS connection is reported, and not printed", async () => {
  const port = await aPostgresThatAnswers(aRefusal("28P01", "auth_failed", "password authentication failed"));

  expect(
    await failureOf(`postgres://hr:tulip@localhost:${port}/hr?sslmode=verify-full&sslrootcert=${CERTIFICATE_FILE}`),
  ).toBe(
    "PostgreSQL refused the connection (password authentication failed): check the user and the password in DATABASE_URL.",
  );
});

test("a missing password is asked for", async () => {
  const port = await aPostgresThatAnswers(PASSWORD_REQUEST);

  expect(await failureOf(`postgres://hr@127.0.0.1:${port}/hr`)).toBe(
    'PostgreSQL asks for the password of the role "hr": add it to DATABASE_URL.',
  );
});

test("an untrusted certificate is reported with the setting that trusts it", async () => {
  const port = await aPostgresThatAnswers(PASSWORD_REQUEST);

  expect(await failureOf(`postgres://hr:tulip@localhost:${port}/hr?sslmode=verify-full`)).toBe(
    "PostgreSQL's certificate is not trusted (DEPTH_ZERO_SELF_SIGNED_CERT): set sslrootcert in DATABASE_URL to the file of its root certificate.",
  );
});

test("a certificate for another host is reported as that", async () => {
  const port = await aPostgresThatAnswers(PASSWORD_REQUEST);

  expect(
    await failureOf(`postgres://hr:tulip@127.0.0.1:${port}/hr?sslmode=verify-full&sslrootcert=${CERTIFICATE_FILE}`),
  ).toMatch(/^PostgreSQL's certificate is for another host \(.*127\.0\.0\.1.*\): use the certificate's host name/);
});

test("a missing root certificate file is named", async () => {
  const port = await aPostgresThatAnswers(PASSWORD_REQUEST);

  expect(await failureOf(`postgres://hr:tulip@127.0.0.1:${port}/hr?sslrootcert=/no-such-folder/root.crt`)).toBe(
    "A certificate file cannot be read (ENOENT: no such file or directory, open '/no-such-folder/root.crt'): check its path in DATABASE_URL.",
  );
});

test("a server without TLS is reported as that", async () => {
  const port = await aPostgresThatAnswers(PASSWORD_REQUEST, { offersTls: false });

  expect(await failureOf(`postgres://hr:tulip@127.0.0.1:${port}/hr?sslmode=verify-full`)).toBe(
    `PostgreSQL offers no TLS at 127.0.0.1, port ${port}: turn on its \`ssl\` setting, or remove sslmode and sslrootcert from DATABASE_URL.`,
  );
});

test("an unknown host is named", async () => {
  // A name with an empty part fails without a question to any name server.
  expect(await failureOf("postgres://hr:tulip@db..invalid/hr")).toBe(
    'The host "db..invalid" was not found: check its name in DATABASE_URL.',
  );
});

test("a missing database is reported with the command that makes it", async () => {
  expect(await failureOf(databaseUrl("hr_never_made"))).toBe(
    'PostgreSQL has no database "hr_never_made": make it with `createdb hr_never_made`.',
  );
});

test("any other failure is quoted", async () => {
  const port = await aPostgresThatAnswers([]);

  expect(await failureOf(`postgres://hr:tulip@127.0.0.1:${port}/hr`)).toBe(
    `The connection to PostgreSQL at 127.0.0.1, port ${port} failed (Connection terminated unexpectedly): check DATABASE_URL and that server.`,
  );
});

test.for(["tu/lip", "tu#lip", "tu%fflip", "tu@li..p/s"])(
  "the password %s, which breaks the address, is not printed even in part",
  async (password) => {
    expect(await failureOf(`postgres://hr:${password}@db..invalid/hr`)).toBe(
      "DATABASE_URL must be like postgres://user:password@host/database, with any @ / ? # or % in the user or password percent-encoded.",
    );
  },
);
