import { StackActions, useNavigation } from "@react-navigation/native";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { useScreens } from "../navigation/screens-context.ts";
import { tabRoute, TABS_ROUTE } from "../navigation/tabs.ts";
import { defineText } from "../text/define-text.ts";
import { EmptyState } from "../ui/empty-state.tsx";

const useText = defineText("notFound", {
  title: { en: "This link can't be opened", it: "Questo link non si può aprire" },
  message: {
    en: "It is incomplete, or it leads to a screen that your role may not see.",
    it: "È incompleto, oppure porta a una schermata che il tuo ruolo non può vedere.",
  },
  toStart: { en: "Go to the start", it: "Vai all'inizio" },
});

export default function NotFoundScreen(): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const [firstTab] = useScreens().tabs;
  const action = firstTab && {
    label: t("toStart"),
    onPress: () => navigation.dispatch(StackActions.popTo(TABS_ROUTE, { screen: tabRoute(firstTab.name) })),
  };
  return <EmptyState icon={Unlink} title={t("title")} message={t("message")} action={action} />;
}
