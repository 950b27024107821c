import { rolesManagedBy } from "@hr/rules/people/role-choice";
import { useQuery } from "@tanstack/react-query";
import type { ResultOf } from "gql.tada";
import { useApi } from "../../../api/api-context.ts";
import type { Api } from "../../../api/create-api.ts";
import { graphql } from "../../../api/graphql.ts";
import { KEEP } from "../../../api/keeping.ts";
import { operationName, type Loading } from "../../../api/use-api-query.ts";
import { useWorkplace } from "../../../session/session-context.ts";

const STAFF = graphql(`
  query StaffToAssign($page: PageInput!) {
    people(statuses: [notInvited, invited, joined], page: $page) {
      items {
        id
        name
        role
        employed
        siteName
        department
        managerName
        scheduleName
        contractName
      }
      nextOffset
    }
  }
`);

type StaffPage = ResultOf<typeof STAFF>["people"];
export type StaffMember = StaffPage["items"][number];

async function loadFrom(api: Api, offset: number): Promise<StaffMember[]> {
  const { items, nextOffset } = (await api.request(STAFF, { page: { offset, limit: 200 } })).people;
  return nextOffset === null ? items : [...items, ...(await loadFrom(api, nextOffset))];
}

/** Everyone whose terms the member may change. All pages are loaded, so that "everyone" leaves nobody out. */
export function useStaff(): Loading<StaffMember[]> {
  const api = useApi();
  const roles = rolesManagedBy(useWorkplace().member);
  return useQuery({
    queryKey: [operationName(STAFF)],
    queryFn: async () => (await loadFrom(api, 0)).filter(({ employed, role }) => employed && roles.includes(role)),
    gcTime: KEEP.notAtAll,
  });
}
