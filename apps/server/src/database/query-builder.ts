import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type QueryCompiler,
  type RootOperationNode,
} from "kysely";
import type pg from "pg";
import { withPreparedStatements } from "./prepared-statements.ts";

// Names are in camelCase here and in snake_case in PostgreSQL. Kysely's plugin would copy every query to rename them,
// and each subquery again, so it renames only the rows. The compiler renames the rest as it writes the SQL.

class CamelCaseRows extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  nameInSql(name: string): string {
    return this.snakeCase(name);
  }
}

const camelCaseRows = new CamelCaseRows({ maintainNestedObjectKeys: true });

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(camelCaseRows.nameInSql(name));
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

export function queryBuilder<Tables>(pool: pg.Pool): Kysely<Tables> {
  return new Kysely<Tables>({
    dialect: new SnakeCaseDialect({ pool: withPreparedStatements(pool) }),
    plugins: [camelCaseRows],
  });
}
