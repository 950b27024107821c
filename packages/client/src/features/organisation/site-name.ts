/** A site whose name is left empty goes by its city. */
export function siteNameOf({ name, city }: { name: string; city: string }): string {
  return name.trim() || city;
}
