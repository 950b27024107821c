// All that a write needs: the queue, every command, zod and xstate. A browser fetches it while the shell is drawn.
import { focusManager } from "@tanstack/react-query";
import { z } from "zod";
import type { Api } from "../api/create-api.ts";
import type { Device } from "../device/device.ts";
import { recoverDraftAtCamera } from "../features/expenses/camera.ts";
import { createQueue, type Queue } from "../sync/create-queue.ts";
import { commands } from "./commands.ts";

export { CaptureActions } from "../features/expenses/list/capture-actions.tsx";

// Otherwise zod tries `eval`, which the web page's security policy forbids and reports.
z.config({ jitless: true });

/** Imported from here, so the bundler knows that screens come after this script, and does not cut it up for them. */
export const loadScreens = () => import("./screen-components.tsx");

export function createMemberQueue(device: Device, api: Api, memberId: string, showResults: () => Promise<void>): Queue {
  const queue = createQueue({ device, api, memberId, commands, showResults });

  function start(): () => void {
    const stop = queue.start();
    const stopWaking = focusManager.subscribe(queue.wake);
    void recoverDraftAtCamera(queue, device, memberId);
    return () => {
      stopWaking();
      stop();
    };
  }

  return { ...queue, start };
}
