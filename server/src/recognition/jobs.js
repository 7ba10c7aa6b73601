import { addJob } from "../core/addJob.js";

const NAME = "index_pictures";
// Jobs with lower numbers go first.
const AFTER_OTHER_JOBS = 100;

export function recognitionJobs({ db, clock, recogniser }) {
    async function run() {
        // Two runs at once would pick the same pictures.
        const tried = await db.transaction(async tx => {
            const { isAlone } = await tx.row(
                "select pg_try_advisory_xact_lock(hashtext($1)) as is_alone",
                [NAME],
            );
            return isAlone ? recogniser.indexPictures(clock.now()) : 0;
        });
        if (tried > 0)
            await addJob(
                db,
                NAME,
                {},
                { key: NAME, priority: AFTER_OTHER_JOBS },
            );
    }
    // An import adds the job at once. The schedule retries failures and follows a change of model.
    return [{ name: NAME, run, schedule: "*/10 * * * *" }];
}
