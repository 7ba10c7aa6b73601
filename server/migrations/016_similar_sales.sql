-- Up Migration
create domain scan_condition as text check (value in ('used', 'new', 'any'));

-- The condition that the user last chose, which their next scan is priced in.
alter table users add column scan_condition scan_condition not null default 'used';

alter table scans
    -- Earlier scans took sales in every condition.
    add column condition scan_condition not null default 'any',
    -- 'remembered' is a typed title that the account keeps for the scan's barcode.
    add column title_source text not null default 'recognised'
        check (title_source in ('recognised', 'uncertain', 'typed', 'remembered')),
    -- Why the lookup found only similar sales.
    add column doubt text,
    -- The products that the title covers: [{title, label, median, saleCount}].
    add column choices jsonb not null default '[]',
    -- {same, similar}: the sales that were found but did not fit in comps. Earlier scans kept no count.
    add column unlisted_counts jsonb,
    -- Sales that the user added, marked or left out, and that the latest search has no place for.
    add column set_aside jsonb not null default '[]';

update scans set title_source = 'typed' where corrections > 0 or photo_ids = '{}';

update scans set title_source = 'remembered'
from barcode_corrections as correction
where correction.user_id = scans.user_id
  and correction.barcode = lpad(scans.barcode, 14, '0')
  and correction.title = scans.title;

update scans set comps = (
    select jsonb_agg(comp || '{"match": "same", "markedSame": false}' order by place)
    from jsonb_array_elements(comps) with ordinality as listed (comp, place)
)
where comps <> '[]';
