import { dehydrate, hydrate, QueryObserver } from "@tanstack/react-query";
import { createQueryClient, reloadAfterChange, reloadAfterRestore, untilUpToDate } from "./query-client.ts";

test("a change that is announced during a screen's first load is not missed", async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce("before the change").mockResolvedValue("after the change");
  const inbox = new QueryObserver(queryClient, { queryKey: ["inbox"], queryFn });
  inbox.subscribe(() => {});

  await reloadAfterChange(queryClient);

  expect(inbox.getCurrentResult().data).toBe("after the change");
});

test("a list that began to load before the saved cache was read keeps all its saved pages", async () => {
  const list = { queryKey: ["list"], initialPageParam: 0, getNextPageParam: (_page, pages) => pages.length };
  const [lastVisit, queryClient] = [createQueryClient(), createQueryClient()];
  await lastVisit.prefetchInfiniteQuery({ ...list, queryFn: async () => "old", pages: 2 });
  void queryClient.prefetchInfiniteQuery({ ...list, queryFn: async () => "new" });
  hydrate(queryClient, dehydrate(lastVisit));

  await reloadAfterRestore(queryClient);

  expect(queryClient.getQueryData(["list"]).pages).toEqual(["new", "new"]);
});

test.each([
  [["expense"], 1],
  [["leave"], 2],
  [null, 2],
])("after a change about %s, a screen that follows leave has loaded %i times", async (topics, loads) => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValue("the month");
  const month = new QueryObserver(queryClient, { queryKey: ["month"], queryFn, meta: { topics: ["leave"] } });
  month.subscribe(() => {});
  await untilUpToDate(queryClient);

  await reloadAfterChange(queryClient, topics);

  expect(queryFn).toHaveBeenCalledTimes(loads);
});
