import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useOnline } from "../api/use-online.ts";
import { usePress } from "./use-press.ts";

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const online = useOnline();
  const { press, busy } = usePress(() => online && queryClient.invalidateQueries());
  return <RefreshControl refreshing={busy} onRefresh={press} />;
}
