import { newestSaleDate } from "../comps/store.js";

export async function healthRoutes(app, { db }) {
    app.get("/health", { config: { public: true } }, async () => ({
        status: "ok",
        newestSaleDate: await newestSaleDate(db),
    }));
}
