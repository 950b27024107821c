import { focusManager } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState, type ReactNode } from "react";
import { ApiContext } from "../api/api-context.ts";
import { reloadAfterRestore } from "../api/query-client.ts";
import { useOnline } from "../api/use-online.ts";
import { useDevice } from "../device/device-context.ts";
import { ReminderScheduler } from "../features/attendance/reminders/reminder-scheduler.tsx";
import { recoverDraftAtCamera } from "../features/expenses/camera.ts";
import { usePermission } from "../features/notifications/phone/use-permission.ts";
import { usePushToken } from "../features/notifications/phone/use-push-token.ts";
import { useSession, WorkplaceContext } from "../session/session-context.ts";
import type { Workplace } from "../session/viewer.ts";
import { QueueContext } from "../sync/queue-context.ts";
import { MemberNavigation } from "./member-navigation.tsx";
import { createWorkspace } from "./workspace.ts";

/** The app of one signed-in member. It is mounted anew for another. */
export function MemberApp({ workplace, clockingOnly }: { workplace: Workplace; clockingOnly: boolean }): ReactNode {
  const device = useDevice();
  const session = useSession();
  const online = useOnline();
  const memberId = workplace.member.id;
  const [{ api, queryClient, persistOptions, queue, followChanges }] = useState(() =>
    createWorkspace(device, session, memberId),
  );

  useEffect(() => (online ? followChanges() : undefined), [online, followChanges]);
  useEffect(() => queue.start(), [queue]);
  useEffect(() => focusManager.subscribe(queue.wake), [queue]);
  useEffect(() => void recoverDraftAtCamera(queue, device, memberId), [queue, device, memberId]);

  // A screen that showed before the queue had read its writes could offer a second In.
  const [isQueueRead, setIsQueueRead] = useState(false);
  useEffect(() => void Promise.allSettled([queue.read()]).then(() => setIsQueueRead(true)), [queue]);

  return (
    <WorkplaceContext value={workplace}>
      <ApiContext value={api}>
        <QueueContext value={queue}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
            onSuccess={() => void reloadAfterRestore(queryClient)}
          >
            {isQueueRead && <MemberNavigation clockingOnly={clockingOnly} />}
            {device.notifications && !clockingOnly && <PhoneNotifications />}
          </PersistQueryClientProvider>
        </QueueContext>
      </ApiContext>
    </WorkplaceContext>
  );
}

function PhoneNotifications(): ReactNode {
  const allowed = usePermission().permission === "granted";
  usePushToken(allowed);
  return allowed && <ReminderScheduler />;
}
