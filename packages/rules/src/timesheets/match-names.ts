import { groupBy } from "../group-by.ts";
import { foldName } from "../imports/cells.ts";
import { Refusal } from "../refusals/refusal.ts";
import { trackedKey, trackedName, type NameKind, type TrackedTime } from "./tracked-time.ts";

/** All that a tracker's names can be matched with. */
export interface NameIndex {
  people: { id: string; name: string; email: string }[];
  projects: { id: string; code: string; name: string; customerName: string | null }[];
  /** HR's answers, which win over anything else. */
  answers: { kind: NameKind; key: string; ignored: boolean; targetId: string | null }[];
}

export interface MatchedTime {
  time: TrackedTime;
  memberId: string;
  projectId: string | null;
}

interface UnknownName {
  time: TrackedTime;
  kind: NameKind;
  name: string;
  /** Whose time it is, if that much is known. */
  memberId: string | null;
}

export interface Matching {
  matched: MatchedTime[];
  unknown: UnknownName[];
}

interface Match {
  ignored?: boolean;
  targetId: string | null;
}

/** Finds each entry's person and project, and never guesses. A file's owner is the member who uploaded it. */
export function matchNames(times: readonly TrackedTime[], book: NameIndex, ownerId: string | null = null): Matching {
  const answers = new Map(book.answers.map((answer) => [`${answer.kind} ${answer.key}`, answer]));
  const answerFor = (kind: NameKind, time: TrackedTime): Match | undefined =>
    answers.get(`${kind} ${trackedKey(kind, time)}`);
  const findPerson = personFinder(book, ownerId);
  const findProject = projectFinder(book);

  const matched: MatchedTime[] = [];
  const unknown: UnknownName[] = [];
  for (const time of times) {
    const person = answerFor("person", time) ?? findPerson(time);
    const project = answerFor("project", time) ?? findProject(time);
    if (person?.ignored || project?.ignored) continue;

    const memberId = person?.targetId ?? null;
    if (!memberId) unknown.push({ time, kind: "person", name: trackedName("person", time), memberId });
    if (!project) unknown.push({ time, kind: "project", name: trackedName("project", time), memberId });
    if (memberId && project) matched.push({ time, memberId, projectId: project.targetId });
  }
  return { matched, unknown };
}

/**
 * By e-mail address. A name proves nothing, since anyone can take one, so it needs HR's answer.
 * Only a file's owner is known by name, or by none: they can read all of it anyway.
 */
function personFinder({ people }: NameIndex, ownerId: string | null): (time: TrackedTime) => Match | undefined {
  const byEmail = groupBy(people, ({ email }) => foldName(email));
  const byName = groupBy(people, ({ name }) => foldName(name));
  return ({ email, personName }) => {
    if (email) return theOnly(byEmail.get(foldName(email)));
    if (!personName) return { targetId: ownerId };
    const bearer = theOnly(byName.get(foldName(personName)));
    return theOnly(byEmail.get(foldName(personName))) ?? (bearer?.targetId === ownerId ? bearer : undefined);
  };
}

/** By code, or by name unless the two sides name different customers. */
function projectFinder({ projects }: NameIndex): (time: TrackedTime) => Match | undefined {
  const byCode = groupBy(projects, ({ code }) => foldName(code));
  const byName = groupBy(projects, ({ name }) => foldName(name));
  return ({ projectCode, projectName, customerName }) => {
    if (!projectCode && !projectName) return { targetId: null };
    const namesakes = byName
      .get(foldName(projectName))
      ?.filter((ours) => !customerName || !ours.customerName || foldName(ours.customerName) === foldName(customerName));
    return theOnly(byCode.get(foldName(projectCode || projectName))) ?? theOnly(namesakes);
  };
}

function theOnly([first, second]: { id: string }[] = []): Match | undefined {
  return first && !second ? { targetId: first.id } : undefined;
}

/** The first use of each name. */
export function distinctNames(unknown: readonly UnknownName[]): UnknownName[] {
  const uses = groupBy(unknown, ({ kind, name }) => `${kind} ${foldName(name)}`);
  return [...uses.values()].flatMap((group) => group.slice(0, 1));
}

export const UNKNOWN_NAME_CODES = { person: "TRACKED_PERSON_UNKNOWN", project: "TRACKED_PROJECT_UNKNOWN" } as const;

export function unknownNameRefusal({ kind, name }: UnknownName): Refusal {
  return new Refusal(UNKNOWN_NAME_CODES[kind], { values: { name } });
}
