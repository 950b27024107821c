import { Refusal } from "@hr/rules/refusals/refusal";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Outage } from "../api/outage.ts";
import type { Loading } from "../api/use-api-query.ts";
import { useFailureText } from "../refusals/use-failure-text.ts";
import { useCommonText } from "../text/common-text.ts";
import { EmptyState } from "./empty-state.tsx";
import { space, useColours } from "./theme.ts";

export function Spinner(): ReactNode {
  const t = useCommonText();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t("loading")}
      color={useColours().accent}
      style={{ margin: space.xxl }}
    />
  );
}

interface Props<Data> {
  query: Loading<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, or else its loading, offline or error state. Old data outlives an outage, not a refusal. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const t = useCommonText();
  const failureText = useFailureText();
  const { data, error, isPaused, refetch } = query;

  if (data !== undefined && !(error instanceof Refusal)) return children(data);
  if (isPaused) return <EmptyState icon={CloudOff} title={failureText(new Outage("offline"))} />;
  if (error instanceof Refusal && error.code === "NOT_ALLOWED")
    return <EmptyState icon={CircleAlert} title={failureText(error)} message={t("goneOrNotYours")} />;
  if (error)
    return (
      <EmptyState icon={CircleAlert} title={failureText(error)} action={{ label: t("tryAgain"), onPress: refetch }} />
    );
  return <Spinner />;
}
