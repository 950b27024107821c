import { can, rightsKey } from "@hr/rules/accounts/access";
import { useSyncExternalStore, type ReactNode } from "react";
import { useOnline } from "../api/use-online.ts";
import { EnteringOrganisation } from "../features/accounts/entering-organisation.tsx";
import { useWaitingLink } from "../session/session-context.ts";
import { useHasPassed } from "../session/use-site-clock.ts";
import type { Viewer } from "../session/viewer.ts";
import { membershipToEnter } from "../session/waiting-link.ts";
import { LeaverApp } from "./leaver-app.tsx";
import { MemberApp } from "./member-app.tsx";
import { SignInStack } from "./sign-in-stack.tsx";

/** Chooses between signing in, choosing an organisation, and a member's app. */
export function Gate({ viewer, lapsed }: { viewer: Viewer | null; lapsed: boolean }): ReactNode {
  const online = useOnline();
  const pastItsDate = useHasPassed(viewer?.expiresAt);
  const waitingLink = useWaitingLink();
  const link = useSyncExternalStore(waitingLink.subscribe, waitingLink.get);

  if (!viewer) return <SignInStack stage="signedOut" />;
  const { workplace, unmetRequirement } = viewer;
  const over = lapsed || pastItsDate;
  const canClock =
    workplace !== null && workplace.flags.areas.includes("clocking") && can(workplace.member, "attendance.clock");
  if ((lapsed && online) || (over && !canClock)) return <SignInStack stage="lapsed" />;
  const toEnter = over ? undefined : membershipToEnter(link, viewer);
  if (toEnter) return <EnteringOrganisation key={toEnter.memberId} {...toEnter} />;
  if (unmetRequirement && (online || !canClock)) return <SignInStack stage={unmetRequirement.kind} />;
  if (!workplace) return <SignInStack stage="noOrganisation" />;
  if (workplace.hasLeft) return <LeaverApp key={workplace.member.id} memberId={workplace.member.id} />;
  const clockingOnly = over || unmetRequirement !== null;
  return (
    <MemberApp
      key={`${workplace.member.id} ${rightsKey(workplace.member)} ${clockingOnly}`}
      workplace={workplace}
      clockingOnly={clockingOnly}
    />
  );
}
