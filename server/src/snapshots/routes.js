import { listSnapshots } from "./store.js";

export async function snapshotRoutes(app, { db }) {
    app.get("/snapshots", async request => ({
        currency: request.user.currency,
        snapshots: await listSnapshots(db, request.user),
    }));
}
