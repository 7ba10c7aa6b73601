export async function healthRoutes(app, { db }) {
    app.get("/health", { config: { public: true } }, async () => {
        await db.run("select 1");
        return { status: "ok" };
    });
}
