import { QueryObserver } from "@tanstack/react-query";
import { createQueryClient, reloadAfterChange } from "./query-client.ts";

test("a change that is announced during a screen's first load is not missed", async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce("before the change").mockResolvedValue("after the change");
  const inbox = new QueryObserver(queryClient, { queryKey: ["inbox"], queryFn });
  inbox.subscribe(() => {});

  await reloadAfterChange(queryClient);

  expect(inbox.getCurrentResult().data).toBe("after the change");
});
