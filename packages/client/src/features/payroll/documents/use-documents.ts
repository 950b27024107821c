import type { DocumentInput } from "@hr/rules/payroll/inputs";
import type { ResultOf } from "gql.tada";
import { useApi } from "../../../api/api-context.ts";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useDownload } from "../../../api/use-download.ts";
import { usePagedQuery, type Paged } from "../../../api/use-paged-query.ts";
import { useDevice } from "../../../device/device-context.ts";

const DOCUMENTS = graphql(`
  query Documents($search: String!, $page: PageInput) {
    page: documents(search: $search, page: $page) {
      items {
        id
        title
        fileName
        sharedWithPayroll
        addedAt
      }
      nextOffset
    }
  }
`);

const ADD_DOCUMENT = graphql(`
  mutation AddDocument($uploadId: Id!, $fileName: String!, $input: DocumentInput!) {
    addDocument(uploadId: $uploadId, fileName: $fileName, input: $input)
  }
`);

const SAVE_DOCUMENT = graphql(`
  mutation SaveDocument($id: Id!, $input: DocumentInput!) {
    saveDocument(id: $id, input: $input)
  }
`);

const DELETE_DOCUMENT = graphql(`
  mutation DeleteDocument($id: Id!) {
    deleteDocument(id: $id)
  }
`);

const DOWNLOAD_DOCUMENT = graphql(`
  mutation DownloadDocument($id: Id!) {
    downloadDocument(id: $id) {
      name
      link
    }
  }
`);

type StoredDocument = ResultOf<typeof DOCUMENTS>["page"]["items"][number];

/** A file that is on the server, and becomes a document once it is saved. */
interface NewDocument extends DocumentInput {
  uploadId: string;
  fileName: string;
}

export type EditedDocument = StoredDocument | NewDocument;

export interface Documents {
  list: Paged<StoredDocument>;
  /** Null if the person chose no file. */
  pickAndUpload: () => Promise<NewDocument | null>;
  save: (edited: EditedDocument, input: DocumentInput, revision?: number) => Promise<unknown>;
  delete: (id: string) => Promise<unknown>;
  download: (id: string) => Promise<void>;
}

export function useDocuments(search: string): Documents {
  const api = useApi();
  const { files } = useDevice();
  const download = useDownload();
  const addDocument = useApiMutation(ADD_DOCUMENT);
  const saveDocument = useApiMutation(SAVE_DOCUMENT);
  const deleteDocument = useApiMutation(DELETE_DOCUMENT);

  return {
    list: usePagedQuery(DOCUMENTS, { search }),
    async pickAndUpload() {
      const [file] = await files.pick({ mediaTypes: ["*/*"], multiple: false });
      if (!file) return null;
      const uploadId = await api.upload(file).finally(() => files.remove(file));
      return { uploadId, fileName: file.name, title: file.name.replace(/\.\w+$/, ""), sharedWithPayroll: false };
    },
    save: (edited, input, revision) =>
      "id" in edited
        ? saveDocument({ id: edited.id, input }, revision)
        : addDocument({ uploadId: edited.uploadId, fileName: edited.fileName, input }),
    delete: (id) => deleteDocument({ id }),
    download: async (id) => download((await api.request(DOWNLOAD_DOCUMENT, { id })).downloadDocument),
  };
}
