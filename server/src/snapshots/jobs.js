import { dateIn } from "@tagworth/rules/dates";
import { lockUsers } from "../account/lock.js";
import { accountsWithItems, refreshSnapshots } from "./store.js";

export function snapshotJobs({ db, clock }) {
    async function run() {
        for (const { id } of await accountsWithItems(db)) {
            await db.transaction(async tx => {
                // The account may have been deleted since the run began.
                const [user] = await lockUsers(tx, [id]);
                if (user)
                    await refreshSnapshots(
                        tx,
                        user,
                        dateIn(user.timeZone, clock.now()),
                    );
            });
        }
    }

    return [{ name: "write_snapshots", schedule: "55 3 * * *", run }];
}
