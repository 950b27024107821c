import { focusManager } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { lazy, Suspense, useEffect, useState, type ReactNode } from "react";
import { ApiContext } from "../api/api-context.ts";
import { useOnline } from "../api/use-online.ts";
import { useDevice } from "../device/device-context.ts";
import { recoverDraftAtCamera } from "../features/expenses/camera.ts";
import { useSession, WorkplaceContext } from "../session/session-context.ts";
import type { Workplace } from "../session/viewer.ts";
import { QueueContext } from "../sync/queue-context.ts";
import { MemberNavigation } from "./member-navigation.tsx";
import { createWorkspace } from "./workspace.ts";

const PhoneNotifications = lazy(() => import("../features/notifications/phone/phone-notifications.tsx"));

/** The app of one signed-in member. It is mounted anew for another. */
export function MemberApp({ workplace, clockingOnly }: { workplace: Workplace; clockingOnly: boolean }): ReactNode {
  const device = useDevice();
  const session = useSession();
  const online = useOnline();
  const [{ api, queryClient, persistOptions, queue, followChanges }] = useState(() =>
    createWorkspace(device, session, workplace.member.id),
  );

  useEffect(() => queue.start(), [queue]);
  useEffect(() => void recoverDraftAtCamera(queue, device, workplace.member.id), [queue, device, workplace.member.id]);
  useEffect(() => focusManager.subscribe(queue.wake), [queue]);
  useEffect(() => (online ? followChanges() : undefined), [online, followChanges]);

  return (
    <WorkplaceContext value={workplace}>
      <ApiContext value={api}>
        <QueueContext value={queue}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <MemberNavigation clockingOnly={clockingOnly} />
            <Suspense>{device.notifications && !clockingOnly && <PhoneNotifications />}</Suspense>
          </PersistQueryClientProvider>
        </QueueContext>
      </ApiContext>
    </WorkplaceContext>
  );
}
