import type { Widget } from "@hr/rules/dashboard/widgets";
import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import Inbox from "lucide-react-native/icons/inbox";
import Laptop from "lucide-react-native/icons/laptop";
import Luggage from "lucide-react-native/icons/luggage";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Table from "lucide-react-native/icons/table";
import TreePalm from "lucide-react-native/icons/tree-palm";
import Utensils from "lucide-react-native/icons/utensils";
import type { ScreenName } from "../../../navigation/screen-params.ts";

/** Each widget's icon, and the screen that it leads to. */
export const CATALOGUE = {
  clock: { icon: Clock, screen: "clock" },
  week: { icon: Table, screen: "timesheet" },
  leave: { icon: TreePalm, screen: "leave" },
  approvals: { icon: Inbox, screen: "inbox" },
  trips: { icon: Luggage, screen: "trips" },
  expenses: { icon: ReceiptText, screen: "expenses" },
  vouchers: { icon: Utensils, screen: "attendance" },
  smartWorking: { icon: Laptop, screen: "attendance" },
} satisfies Record<Widget, { icon: LucideIcon; screen: ScreenName }>;
