import type { DeliveryKind } from "./delivery.ts";

/** With fewer, a code on every page could be that of one person whose relatives are colleagues. */
const PEOPLE_BESIDE_A_LETTERHEAD = 3;

export interface PageFacts {
  kind: DeliveryKind;
  /** For each page, the tax codes on it. */
  pageCodes: string[][];
  memberIdsByCode: Map<string, string>;
  /** Set if the whole file is for one person. */
  recipientId: string | null;
  /** By page number, the member to whom a doubtful page was given by hand. */
  givenPages: Record<number, string>;
}

export interface DoubtfulPage {
  page: number;
  doubt: "nobody" | "stranger" | "several" | "someoneElse";
  codes: string[];
  givenTo: string | null;
}

export interface Assignment {
  pagesByMember: Map<string, number[]>;
  doubtfulPages: DoubtfulPage[];
}

/** Gives each page to the one person whom it names. Any other page goes to nobody, unless it was given by hand. */
export function assignPages(facts: PageFacts): Assignment {
  const pagesByMember = new Map<string, number[]>();
  const doubtfulPages: DoubtfulPage[] = [];

  codesThatCount(facts).forEach((codes, index) => {
    const page = index + 1;
    let memberId = ownerOf(codes, facts);
    if (!memberId) {
      const chosen = facts.givenPages[page];
      memberId = chosen && mayBeGiven(codes, chosen, facts) ? chosen : null;
      doubtfulPages.push({ page, doubt: doubtOf(codes, facts), codes, givenTo: memberId });
    }
    if (memberId) pagesByMember.set(memberId, [...(pagesByMember.get(memberId) ?? []), page]);
  });
  return { pagesByMember, doubtfulPages };
}

/** Other documents may name a colleague, as a spouse or as the one who signs. A payslip that does holds their pay. */
export function mayBeGiven(codes: string[], memberId: string, facts: PageFacts): boolean {
  return facts.kind !== "payslip" || !namesColleague(codes, memberId, facts);
}

function namesColleague(codes: string[], memberId: string, { memberIdsByCode }: PageFacts): boolean {
  return codes.some((code) => memberIdsByCode.has(code) && memberIdsByCode.get(code) !== memberId);
}

function ownerOf(codes: string[], facts: PageFacts): string | null {
  const { recipientId, memberIdsByCode } = facts;
  if (recipientId) return namesColleague(codes, recipientId, facts) ? null : recipientId;

  const [code, second] = codes;
  if (!code || second) return null;
  return memberIdsByCode.get(code) ?? null;
}

function doubtOf(codes: string[], { recipientId }: PageFacts): DoubtfulPage["doubt"] {
  if (codes.length === 0) return "nobody";
  if (codes.length > 1) return "several";
  return recipientId ? "someoneElse" : "stranger";
}

function codesThatCount(facts: PageFacts): string[][] {
  const pages = withoutLetterhead(facts);
  if (facts.kind !== "taxStatement") return pages;

  // A tax statement lists a person's dependants, who do not work here and have no page of their own.
  const withOwnPage = loneCodes(pages);
  return pages.map((codes) => codes.filter((code) => facts.memberIdsByCode.has(code) || withOwnPage.has(code)));
}

/** A sole trader or a consultant prints their own personal code on every page. */
function withoutLetterhead({ pageCodes, memberIdsByCode }: PageFacts): string[][] {
  const [first = [], ...others] = pageCodes.filter((codes) => codes.length > 0);
  const letterhead = first.filter((code) => others.every((codes) => codes.includes(code)));
  const rest = pageCodes.map((codes) => codes.filter((code) => !letterhead.includes(code)));
  const people = [...loneCodes(rest)].filter((code) => memberIdsByCode.has(code));
  return people.length >= PEOPLE_BESIDE_A_LETTERHEAD ? rest : pageCodes;
}

function loneCodes(pages: string[][]): Set<string> {
  return new Set(pages.filter((codes) => codes.length === 1).flat());
}
