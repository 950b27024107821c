import { buildSchema, findBreakingChanges } from "graphql";

interface Texts {
  released: string;
  current: string;
  changelog: string;
}

/** The changes between two schemas that break a client, apart from those that the changelog quotes. */
export function unnamedBreakingChanges({ released, current, changelog }: Texts): string[] {
  // The changelog may wrap a sentence, and set its names as code.
  const plainText = changelog.replaceAll("`", "").replace(/\s+/g, " ");
  return findBreakingChanges(buildSchema(released), buildSchema(current))
    .map(({ description }) => description)
    // The space keeps "DuePayment.iban was removed." from standing for "Payment.iban was removed." too.
    .filter((description) => !` ${plainText}`.includes(` ${description}`));
}
