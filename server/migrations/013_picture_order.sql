-- Up Migration
-- Rises each time a picture is indexed, so that a worker can fetch the signs that it lacks.
alter table picture_looks add column serial bigint generated always as identity unique;
