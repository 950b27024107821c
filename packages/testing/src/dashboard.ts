export const CHOOSE_WIDGETS = "mutation ($widgets: [Widget!]!) { chooseWidgets(widgets: $widgets) }";

export function chooseWidgets(user, widgets: string[]) {
  return user.send(CHOOSE_WIDGETS, { widgets });
}

export function dashboardOf(user, fields: string) {
  return user.send(`{ dashboard { ${fields} } }`);
}
