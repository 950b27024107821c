import type { Command } from "../../sync/command.ts";

export const receiptsCommands: Command<unknown>[] = [];
