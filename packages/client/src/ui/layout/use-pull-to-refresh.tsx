import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useOnline } from "../../api/use-online.ts";
import { useColours } from "../theme.ts";
import { usePress } from "../use-press.ts";

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const online = useOnline();
  const { press, busy } = usePress(() => online && queryClient.invalidateQueries());
  const { accent, surface } = useColours();
  return <RefreshControl refreshing={busy} onRefresh={press} colors={[accent]} progressBackgroundColor={surface} />;
}
