import type { Command } from "../../sync/command.ts";

export const expensesCommands: Command<unknown>[] = [];
