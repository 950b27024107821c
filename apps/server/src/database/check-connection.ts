import pg from "pg";
import { StartupError } from "../startup-error.ts";

const MISSING_ROLE = "28000";
const MISSING_DATABASE = "3D000";

/** Opens one connection, and turns a failure into a sentence with the command that fixes it. */
export async function connect(url: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 8000 });
  await client.connect().catch((error: unknown) => {
    throw new StartupError(explain(error, client), { cause: error });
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

function explain(error: unknown, { host, user, database }: pg.Client): string {
  if (!(error instanceof pg.DatabaseError)) {
    const command = process.platform === "darwin" ? "brew services start postgresql" : "sudo service postgresql start";
    return `PostgreSQL does not answer at ${host}: start it with \`${command}\`, or set DATABASE_URL.`;
  }
  if (error.code === MISSING_ROLE) {
    return `PostgreSQL does not accept the role "${user}": make it with \`sudo -u postgres createuser --createdb ${user}\`.`;
  }
  if (error.code === MISSING_DATABASE) {
    return `PostgreSQL has no database "${database}": make it with \`createdb ${database}\`.`;
  }
  return `PostgreSQL refused the connection (${error.message}): check DATABASE_URL.`;
}
