/** Skips the wait for the scans' leases, which go by the database's clock and not the test's. */
export function endLeases({ db }) {
    return db.run("update scans set leased_until = now()");
}
