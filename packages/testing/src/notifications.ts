export const CHOOSE_EMAIL_TOPICS = "mutation ($topics: [NoticeTopic!]!) { chooseEmailTopics(topics: $topics) }";
export const MARK_NOTICE_READ = "mutation ($id: Id!) { markNoticeRead(id: $id) }";
export const MARK_NOTICES_READ = "mutation ($upTo: Instant!) { markNoticesRead(upTo: $upTo) }";

/** A person's notices in the app, newest first. */
export async function noticesOf(user) {
  return (await user.send("{ notices { items { id topic text path read } } }")).items;
}
