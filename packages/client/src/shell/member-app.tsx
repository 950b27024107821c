import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { lazy, Suspense, useEffect, useState, type ReactNode } from "react";
import { ApiContext } from "../api/api-context.ts";
import { reloadAfterRestore } from "../api/query-client.ts";
import { useOnline } from "../api/use-online.ts";
import { useDevice } from "../device/device-context.ts";
import { useSession, WorkplaceContext } from "../session/session-context.ts";
import type { Workplace } from "../session/viewer.ts";
import { QueueProvider } from "../sync/queue-provider.tsx";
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

  useEffect(() => (online ? followChanges() : undefined), [online, followChanges]);

  return (
    <WorkplaceContext value={workplace}>
      <ApiContext value={api}>
        <QueueProvider queue={queue}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
            onSuccess={() => void reloadAfterRestore(queryClient)}
          >
            <MemberNavigation clockingOnly={clockingOnly} />
            <Suspense>{device.notifications && !clockingOnly && <PhoneNotifications />}</Suspense>
          </PersistQueryClientProvider>
        </QueueProvider>
      </ApiContext>
    </WorkplaceContext>
  );
}
