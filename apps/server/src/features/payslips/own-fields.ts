import type { MemberContext } from "../../context/context.ts";
import { DownloadType } from "../../exports/fields.ts";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import type { ApiRequest } from "../../graphql/request.ts";
import { sessionOf } from "../accounts/deliver-token.ts";
import { asFormerMember } from "../accounts/former-memberships.ts";
import { listOwnDocuments, openOwnDocument } from "./own-documents.ts";

const OwnDocumentType = builder.simpleObject("OwnDocument", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    title: t.string(),
    publishedAt: t.field({ type: "Instant" }),
    openedAt: t.field({ type: "Instant", nullable: true }),
  }),
});

const FORMER_MEMBER = {
  type: "Id",
  required: false,
  description: "One of the viewer's `formerMemberships`. Without it, the signed-in member.",
} as const;

async function asOwner<Result>(
  request: ApiRequest,
  formerMemberId: string | null | undefined,
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  if (!formerMemberId) return asMember(request, work);
  const { accountId } = await sessionOf(request);
  return asFormerMember(request.runtime, { accountId, memberId: formerMemberId }, work);
}

builder.queryField("ownDocuments", (t) =>
  t.field({
    type: pageType(OwnDocumentType),
    args: { formerMemberId: t.arg(FORMER_MEMBER), page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { formerMemberId, page }, request) =>
      asOwner(request, formerMemberId, (context) => listOwnDocuments(context, page)),
  }),
);

builder.mutationField("openOwnDocument", (t) =>
  t.field({
    type: DownloadType,
    args: { id: t.arg({ type: "Id" }), formerMemberId: t.arg(FORMER_MEMBER) },
    resolve: (_, { id, formerMemberId }, request) =>
      asOwner(request, formerMemberId, (context) => openOwnDocument(context, id)),
  }),
);
