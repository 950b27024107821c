import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";
import { TABS } from "../navigation/tabs.ts";
import { useNavigator } from "../navigation/use-navigator.ts";
import { useWorkplace } from "../session/session-context.ts";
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
  const navigator = useNavigator();
  const [firstTab] = TABS[useWorkplace().member.role];
  const action = firstTab && { label: t("toStart"), onPress: () => navigator.open(firstTab) };
  return <EmptyState icon={Unlink} title={t("title")} message={t("message")} action={action} />;
}
