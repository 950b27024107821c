import { persistQueryClientRestore, persistQueryClientSave } from "@tanstack/react-query-persist-client";
import { aPhone } from "../../test/test-phone.tsx";
import { keepingTime } from "./keeping.ts";
import { createQueryClient } from "./query-client.ts";
import { savedCache } from "./saved-cache.ts";

async function afterRestart(before) {
  const options = savedCache(aPhone().device, "member", () => true);
  const after = createQueryClient();
  await persistQueryClientSave({ ...options, queryClient: before });
  before.clear();
  await persistQueryClientRestore({ ...options, queryClient: after });
  return after.getQueriesData({}).map(([, answer]) => answer);
}

test("a list is saved, and a search of it is not", async () => {
  const queryClient = createQueryClient();
  for (const search of ["", "taxi"]) {
    const gcTime = keepingTime({ filter: { search } });
    await queryClient.prefetchQuery({ queryKey: [search], queryFn: () => search || "everything", gcTime });
  }

  expect(await afterRestart(queryClient)).toEqual(["everything"]);
});

test("of 201 answers, the one loaded longest ago is dropped", async () => {
  const queryClient = createQueryClient();
  for (let day = 1; day <= 201; day++) queryClient.setQueryData([day], `day ${day}`, { updatedAt: day });

  const saved = await afterRestart(queryClient);

  expect(saved).toHaveLength(200);
  expect(saved).not.toContain("day 1");
});

test("a long list is saved as far as its second page", async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(["list"], { pages: ["first", "second", "third"], pageParams: [0, 50, 250] });

  expect(await afterRestart(queryClient)).toEqual([{ pages: ["first", "second"], pageParams: [0, 50] }]);
});
