import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { Screen } from "../../../ui/layout/screen.tsx";
import { OrganisationPicker } from "../../accounts/organisation-picker.tsx";

export default function ClientsScreen(): ReactNode {
  const navigator = useNavigator();
  return (
    <Screen>
      <OrganisationPicker onChoose={() => navigator.open("payroll", { month: undefined })} />
    </Screen>
  );
}
