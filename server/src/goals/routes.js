import { goalMonthSchema, goalSchema } from "@tagworth/rules/goals";
import { checked } from "../core/input.js";
import { listGoals, saveGoal } from "./store.js";

export async function goalRoutes(app, { db }) {
    app.get("/goals", async request => ({
        goals: await listGoals(db, request.user.id),
    }));

    app.put("/goals/:month", async request =>
        saveGoal(db, request.user, {
            ...checked(goalMonthSchema, request.params),
            ...checked(goalSchema, request.body),
        }),
    );
}
