-- Up Migration
-- True while a done scan's title is only the likeliest product, which the user has yet to confirm.
alter table scans add column is_guess boolean not null default false;
