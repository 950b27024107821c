import { useEffect, useState, type ReactNode } from "react";
import { useDevice } from "../device/device-context.ts";
import { useSession } from "../session/session-context.ts";
import { QueueContext } from "../sync/queue-context.ts";
import { SignInStack } from "./sign-in-stack.tsx";
import { createWorkspace } from "./workspace.ts";

/** After a member's last day, their device only sends what is still queued. */
export function LeaverApp({ memberId }: { memberId: string }): ReactNode {
  const device = useDevice();
  const session = useSession();
  const [{ queue }] = useState(() => createWorkspace(device, session, memberId));
  useEffect(() => queue.start(), [queue]);
  return (
    <QueueContext value={queue}>
      <SignInStack stage="left" />
    </QueueContext>
  );
}
