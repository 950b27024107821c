-- What a card reader or a terminal knows a person by.
alter table members
  add badge_number text,
  add constraint members_badge_number exclude (org_id with =, badge_number with =) deferrable;
