import { addJob } from "../core/addJob.js";

const NAME = "index_pictures";
// Jobs with lower numbers go first.
const AFTER_OTHER_JOBS = 100;

export function recognitionJobs({ db, clock, recogniser }) {
    async function run() {
        const tried = await recogniser.indexPictures(clock.now());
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
