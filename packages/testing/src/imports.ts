export function importDocument(mutation: string) {
  return `mutation ($input: ImportInput!) { ${mutation}(input: $input) {
    status ambiguousDate ambiguousNumber ambiguousHours added changed unchanged notes problemCount
    problems { row line column cell code } items { title detail outcome }
  } }`;
}

/** Uploads a file, given as text or bytes, and applies it. The answers may hold `apply: false` for a preview. */
export async function importFile(user, mutation: string, file, answers = {}) {
  return user.send(importDocument(mutation), { input: { uploadId: await user.upload(file), apply: true, ...answers } });
}

/** The access test's `document` and `variables` for an import. Each caller uploads the file, if they can. */
export function importOperation(mutation: string, file: string) {
  return {
    document: importDocument(mutation),
    async variables(_arranged, caller) {
      const uploadId = await caller.upload(file).catch(() => caller.newWrite().id);
      return { input: { uploadId, apply: true } };
    },
  };
}
