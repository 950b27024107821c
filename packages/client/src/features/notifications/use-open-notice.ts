import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { useNavigator } from "../../navigation/use-navigator.ts";

const MARK_READ = graphql(`
  mutation MarkNoticeRead($id: Id!) {
    markNoticeRead(id: $id)
  }
`);

export function useOpenNotice(): (notice: { id: string; path: string; read: boolean }) => void {
  const navigator = useNavigator();
  const markRead = useApiMutation(MARK_READ);
  return ({ id, path, read }) => {
    navigator.openPath(path);
    // Offline the notice stays unread, which is no reason to interrupt its reader.
    if (!read) markRead({ id }).catch(() => {});
  };
}
