import { goalMonthSchema, goalSchema } from "@tagworth/rules/goals";
import { withUserLocked } from "../account/lock.js";
import { checked } from "../core/input.js";
import { listGoals, saveGoal } from "./store.js";

export async function goalRoutes(app, { db, clock }) {
    app.get("/goals", async request => ({
        goals: await listGoals(db, request.user.id),
    }));

    app.put("/goals/:month", async request => {
        const goal = {
            ...checked(goalMonthSchema, request.params),
            ...checked(goalSchema, request.body),
        };
        return withUserLocked(db, request.user.id, (tx, user) =>
            saveGoal(tx, user, goal, clock.now()),
        );
    });
}
