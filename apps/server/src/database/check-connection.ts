import pg from "pg";
import { StartupError } from "../startup-error.ts";

const NOT_AUTHORISED = "28000";
const WRONG_PASSWORD = "28P01";
const MISSING_DATABASE = "3D000";
const NO_ANSWER = ["ECONNREFUSED", "ENOENT"];
const UNKNOWN_HOST = ["ENOTFOUND", "EAI_AGAIN"];
const CERTIFICATE_OF_ANOTHER_HOST = "ERR_TLS_CERT_ALTNAME_INVALID";
const UNTRUSTED_CERTIFICATE = [
  "DEPTH_ZERO_SELF_SIGNED_CERT",
  "SELF_SIGNED_CERT_IN_CHAIN",
  "UNABLE_TO_GET_ISSUER_CERT",
  "UNABLE_TO_GET_ISSUER_CERT_LOCALLY",
  "UNABLE_TO_VERIFY_LEAF_SIGNATURE",
];

const WELL_FORMED_URL = /^postgres(ql)?:\/\/([^/?#]*@)?[^@]*$/;
const FIX_THE_URL =
  "DATABASE_URL must be like postgres://user:password@host/database, with any @ / ? # or % in the user or password percent-encoded.";

/** Opens one connection, and turns a failure into a sentence with its cause and what fixes it. */
export async function connect(url: string): Promise<pg.Client> {
  const client = createClient(url);
  await client.connect().catch(async (error: NodeJS.ErrnoException) => {
    // Not awaited: it never settles if no socket was opened.
    void client.end();
    // In a malformed address, what was read as the host or the database may be a part of the password.
    throw new StartupError(WELL_FORMED_URL.test(url) ? explain(error, client) : FIX_THE_URL, { cause: error });
  });
  return client;
}

/** The server needs a database that answers, and a role that owns it. */
export async function checkConnection(url: string): Promise<void> {
  const client = await connect(url);
  const owner = await client
    .query("select where pg_has_role('pg_database_owner', 'usage')")
    .finally(() => client.end());
  if (owner.rowCount === 0) {
    const { user, database } = client;
    throw new StartupError(
      `The role "${user}" does not own the database "${database}": name one that it owns in DATABASE_URL.`,
    );
  }
}

/** The driver parses the address, and reads the certificate files that it names, before it connects. */
function createClient(url: string): pg.Client {
  try {
    return new pg.Client({ connectionString: url, connectionTimeoutMillis: 8000 });
  } catch (error) {
    if (error instanceof TypeError || error instanceof URIError) throw new StartupError(FIX_THE_URL);
    if (!(error instanceof Error && "syscall" in error)) throw error;
    throw new StartupError(`A certificate file cannot be read (${error.message}): check its path in DATABASE_URL.`);
  }
}

function explain(error: NodeJS.ErrnoException, client: pg.Client): string {
  if (error instanceof pg.DatabaseError) return explainRefusal(error, client);

  const { code = "", message } = error;
  const { host, port, user } = client;
  const server = `${host}, port ${port}`;
  if (NO_ANSWER.includes(code)) {
    const command = process.platform === "darwin" ? "brew services start postgresql" : "sudo service postgresql start";
    return `PostgreSQL does not answer at ${server}: start it with \`${command}\`, or set DATABASE_URL.`;
  }
  if (UNKNOWN_HOST.includes(code)) {
    return `The host "${host}" was not found: check its name in DATABASE_URL.`;
  }
  if (UNTRUSTED_CERTIFICATE.includes(code)) {
    return `PostgreSQL's certificate is not trusted (${code}): set sslrootcert in DATABASE_URL to the file of its root certificate.`;
  }
  if (code === CERTIFICATE_OF_ANOTHER_HOST) {
    return `PostgreSQL's certificate is for another host (${message.trim()}): use the certificate's host name in DATABASE_URL.`;
  }
  // The driver gives these two failures no code.
  if (message.includes("does not support SSL")) {
    return `PostgreSQL offers no TLS at ${server}: turn on its \`ssl\` setting, or remove sslmode and sslrootcert from DATABASE_URL.`;
  }
  if (message.includes("password must be")) {
    return `PostgreSQL asks for the password of the role "${user}": add it to DATABASE_URL.`;
  }
  return `The connection to PostgreSQL at ${server} failed (${message || code}): check DATABASE_URL and that server.`;
}

function explainRefusal({ code, routine, message }: pg.DatabaseError, { user, database }: pg.Client): string {
  const refused = `PostgreSQL refused the connection (${message})`;
  // One code covers several causes, and the message may be translated. The routine tells them apart.
  if (code === NOT_AUTHORISED && routine === "InitializeSessionUserId") {
    return `${refused}: if the role is missing, make it with \`sudo -u postgres createuser --createdb ${user}\`.`;
  }
  if (code === NOT_AUTHORISED && routine === "ClientAuthentication") {
    return `${refused}: if it requires TLS, add \`?sslmode=verify-full&sslrootcert=<file>\` to DATABASE_URL; otherwise check its pg_hba.conf.`;
  }
  if (code === WRONG_PASSWORD) return `${refused}: check the user and the password in DATABASE_URL.`;
  if (code === MISSING_DATABASE) {
    return `PostgreSQL has no database "${database}": make it with \`createdb ${database}\`.`;
  }
  return `${refused}: check DATABASE_URL.`;
}
