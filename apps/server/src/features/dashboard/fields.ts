import { widgetChoiceInput } from "@hr/rules/dashboard/widgets";
import { parseInput } from "@hr/rules/input/parse-input";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { chooseWidgets } from "./choose-widgets.ts";
import { loadDashboard } from "./load-dashboard.ts";
import { DashboardType, WidgetType } from "./types.ts";

builder.queryField("dashboard", (t) =>
  t.field({ type: DashboardType, resolve: (_, _args, request) => asMember(request, loadDashboard) }),
);

builder.mutationField("chooseWidgets", (t) =>
  t.boolean({
    args: { widgets: t.arg({ type: [WidgetType] }) },
    async resolve(_, args, request) {
      await asMember(request, (context) => chooseWidgets(context, parseInput(widgetChoiceInput, args).widgets));
      return true;
    },
  }),
);
