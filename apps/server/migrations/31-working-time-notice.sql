-- Tells a stored company's HR about the new rules. The notice opens the version of the contract that brings them.
insert into notices (org_id, member_id, topic, text, path, created_at)
select
  members.org_id,
  members.id,
  'changes',
  jsonb_build_object(
    'en', format(
      'From %s, extra time waits for a decision, and a lunch that is not punched is no longer overtime. Earlier days stay as they are. Open this to see every change, and to keep any old setting.',
      to_char(first_day::date, 'FMDD Mon YYYY')
    ),
    'it', format(
      'Dal %s le ore in più attendono una decisione e il pranzo non timbrato non è più straordinario. I giorni precedenti restano invariati. Apri per vedere tutte le novità e mantenere le vecchie impostazioni che preferisci.',
      to_char(first_day::date, 'DD/MM/YYYY')
    )
  ),
  format('/settings/contract/%s?from=%s', contracts.id, first_day),
  now()
from members
join contracts on contracts.org_id = members.org_id and contracts.is_default,
lateral (select versions -> 1 ->> 'validFrom' as first_day) as new_rules
where members.role = 'hr' and members.active and first_day is not null;
