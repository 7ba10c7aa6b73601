-- Up Migration
-- Pending scans are their own queue: see server/src/scans/queue.js.
alter table scans
    add column attempts integer not null default 0,
    -- When a worker last took it.
    add column started_at timestamptz,
    -- No worker takes it before this. A new scan is leased to the API that accepted it.
    add column leased_until timestamptz not null default now() + interval '30 seconds';
update scans set leased_until = now() where status = 'pending';
create index accounts_last_turn on scans (user_id, started_at) where started_at is not null;
create index scans_lately_started on scans (started_at) where started_at is not null;

-- When the user last changed each part of a scan: see server/src/scans/restore.js.
alter table scans add column edited_at jsonb not null default '{}';

create table workers (
    id uuid primary key,
    seen_at timestamptz not null,
    has_image_model boolean not null
);

-- Earlier versions queued scans as jobs, which nothing runs now. A new database has no job tables yet.
do $$ begin
    if to_regclass('graphile_worker.jobs') is not null then
        perform graphile_worker.complete_jobs(array(
            select id from graphile_worker.jobs where task_identifier in ('run_scan', 'rescue_scans')));
    end if;
end $$;
