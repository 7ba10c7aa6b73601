/**
 * Queues a job. Given a transaction, the job exists only if that transaction commits.
 * A job with the same `key` as one that is still waiting replaces it.
 */
export function addJob(
    db,
    name,
    payload = {},
    { key, priority, maxAttempts } = {},
) {
    return db.run(
        `select graphile_worker.add_job($1, $2, job_key := $3, priority := $4, max_attempts := $5)`,
        [name, JSON.stringify(payload), key, priority, maxAttempts],
    );
}
