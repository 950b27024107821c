import type { OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import type { Issuer } from "../../../exports/pdf-parts.ts";

interface Logo {
  dataUri: string;
  width: number;
  height: number;
}

export async function loadLogo(db: Db): Promise<Logo | null> {
  const logo = await db.selectFrom("logos").select(["png", "width", "height"]).executeTakeFirst();
  if (!logo) return null;
  return { dataUri: `data:image/png;base64,${logo.png.toString("base64")}`, width: logo.width, height: logo.height };
}

/** The organisation, as the letterhead of a PDF shows it. */
export async function loadIssuer({ db, organisation }: OrganisationContext): Promise<Issuer> {
  return { name: organisation.name, logoUri: (await loadLogo(db))?.dataUri ?? null };
}
