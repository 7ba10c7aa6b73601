-- Up Migration
alter table scans
    -- What was read in the photo, for the user to edit and search by.
    add column suggested_title text,
    -- The titles of stored listings whose pictures resemble the photo.
    add column look_alikes text[] not null default '{}',
    -- The part of the item that a second photo should show.
    add column next_photo text,
    -- A second photo makes the scan pending again from this moment.
    add column photo_added_at timestamptz;

-- A best guess keeps its figures as similar sales. It and its rivals become free choices.
update scans set
    title_source = 'uncertain',
    doubt = 'unsure',
    comps = (
        select coalesce(jsonb_agg(comp || '{"match": "similar"}' order by place), '[]')
        from jsonb_array_elements(comps) with ordinality as listed (comp, place)
    ),
    choices = (
        select jsonb_agg(jsonb_build_object('title', name, 'label', name, 'median', null, 'saleCount', null) order by place)
        from unnest(title || candidates) with ordinality as offered (name, place)
    )
where is_guess;

alter table scans drop column is_guess;
