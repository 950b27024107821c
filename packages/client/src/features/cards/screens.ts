import CreditCard from "lucide-react-native/icons/credit-card";
import { lazy } from "react";
import { defineScreen } from "../../navigation/define-screen.ts";

export const cardsScreens = {
  cardStatements: defineScreen({
    path: "card-statements",
    title: { en: "Card statements", it: "Estratti conto" },
    permission: "payments.manage",
    component: lazy(() => import("./statements/statements-screen.tsx")),
    menu: { group: "company", icon: CreditCard, area: "cards" },
  }),
  cardStatement: defineScreen({
    path: "card-statements/:id",
    title: { en: "Card statement", it: "Estratto conto" },
    permission: "payments.manage",
    component: lazy(() => import("./statements/statement-screen.tsx")),
  }),
  importCardStatement: defineScreen({
    path: "import-card-statement",
    title: { en: "Import a statement", it: "Importa un estratto conto" },
    permission: "payments.manage",
    component: lazy(() => import("./statements/import-statement-screen.tsx")),
  }),
  myCharges: defineScreen({
    path: "card-charges",
    title: { en: "Card charges", it: "Movimenti della carta" },
    permission: "expenses.claim",
    component: lazy(() => import("./charges/my-charges-screen.tsx")),
  }),
  cardCharge: defineScreen({
    path: "card-charges/:id",
    title: { en: "Card charge", it: "Movimento" },
    permission: "payments.view",
    component: lazy(() => import("./charges/charge-screen.tsx")),
  }),
  companyCards: defineScreen({
    path: "settings/company-cards",
    title: { en: "Company cards", it: "Carte aziendali" },
    permission: "payments.manage",
    component: lazy(() => import("./cards-screen.tsx")),
    menu: { group: "moneySettings", icon: CreditCard, area: "cards" },
  }),
};
