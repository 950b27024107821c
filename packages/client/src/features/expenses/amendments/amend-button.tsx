import { refusalToAmend } from "@hr/rules/expenses/amendments";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { Button, type ButtonProps } from "../../../ui/button.tsx";
import type { Expense } from "../expense.ts";
import { useAmendmentText } from "./text.ts";

export function useMayAmend(expense: Expense): boolean {
  return refusalToAmend(expense, useAccessTo(expense)) === null;
}

export function AmendButton({ expense: { id }, kind }: { expense: Expense; kind: ButtonProps["kind"] }): ReactNode {
  const t = useAmendmentText();
  const navigator = useNavigator();
  return <Button kind={kind} icon={Pencil} label={t("amend")} onPress={() => navigator.open("amendExpense", { id })} />;
}
