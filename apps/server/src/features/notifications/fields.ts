import { NOTICE_TOPICS } from "@hr/rules/notifications/topics";
import { asMember } from "../../graphql/as-member.ts";
import { builder } from "../../graphql/builder.ts";
import { PAGE_ARGUMENT, pageType } from "../../graphql/paging.ts";
import { markNoticeRead, markNoticesRead } from "./mark-read.ts";
import { chooseEmailTopics, listEmailTopics } from "./preferences.ts";
import { listNotices, loadNoticeSummary } from "./queries.ts";

const TopicType = builder.enumType("NoticeTopic", { values: NOTICE_TOPICS });

const NoticeType = builder.simpleObject("Notice", {
  fields: (t) => ({
    id: t.field({ type: "Id" }),
    topic: t.field({ type: TopicType }),
    text: t.string({ description: "In the reader's language." }),
    path: t.string(),
    createdAt: t.field({ type: "Instant" }),
    read: t.boolean(),
  }),
});

const SummaryType = builder.simpleObject("NoticeSummary", {
  fields: (t) => ({ unread: t.int(), latest: t.field({ type: NoticeType, nullable: true }) }),
});

builder.queryFields((t) => ({
  notices: t.field({
    type: pageType(NoticeType),
    args: { page: t.arg(PAGE_ARGUMENT) },
    resolve: (_, { page }, request) => asMember(request, (context) => listNotices(context, page)),
  }),
  noticeSummary: t.field({
    type: SummaryType,
    resolve: (_, _args, request) => asMember(request, loadNoticeSummary),
  }),
  emailTopics: t.field({
    description: "The topics that the member also gets by e-mail.",
    type: [TopicType],
    resolve: (_, _args, request) => asMember(request, listEmailTopics),
  }),
}));

builder.mutationFields((t) => ({
  markNoticeRead: t.field({
    type: "Id",
    args: { id: t.arg({ type: "Id" }) },
    resolve: (_, { id }, request) => asMember(request, (context) => markNoticeRead(context, id)),
  }),
  markNoticesRead: t.int({
    args: { upTo: t.arg({ type: "Instant" }) },
    resolve: (_, { upTo }, request) => asMember(request, (context) => markNoticesRead(context, upTo)),
  }),
  chooseEmailTopics: t.field({
    type: [TopicType],
    args: { topics: t.arg({ type: [TopicType] }) },
    resolve: (_, { topics }, request) => asMember(request, (context) => chooseEmailTopics(context, topics)),
  }),
}));
