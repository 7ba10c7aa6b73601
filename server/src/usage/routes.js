import { usageOf } from "./charges.js";

export async function usageRoutes(app, { db, clock }) {
    app.get("/usage", request => usageOf(db, request.user, clock.now()));
}
