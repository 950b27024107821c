import { useQuery } from "@tanstack/react-query";
import { useDevice } from "../../../device/device-context.ts";
import type { Permission } from "../../../device/device.ts";

/**
 * Whether the system lets the app notify; null in a browser. As a query it is read again
 * on each return to the app, and so after a visit to the system's settings.
 */
export function usePermission(): { permission: Permission | null; ask: () => Promise<void> } {
  const { notifications } = useDevice();
  const { data: permission = null, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifications?.permission() ?? null,
    enabled: notifications !== null,
    networkMode: "always",
    staleTime: 0,
  });

  async function ask(): Promise<void> {
    await notifications?.ask();
    await refetch();
  }

  return { permission, ask };
}
