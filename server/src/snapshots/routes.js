import { dateIn } from "@tagworth/rules/dates";
import { withUserLocked } from "../account/lock.js";
import { listSnapshots, refreshSnapshots } from "./store.js";

export async function snapshotRoutes(app, { db, clock }) {
    app.get("/snapshots", request =>
        withUserLocked(db, request.user.id, async (tx, user) => {
            await refreshSnapshots(
                tx,
                user,
                dateIn(user.timeZone, clock.now()),
            );
            return {
                currency: user.currency,
                snapshots: await listSnapshots(tx, user),
            };
        }),
    );
}
