// Jest cannot load the server's ES modules, so it runs the backend here and steers it over HTTP.
import Fastify from "fastify";
import { storeSales } from "../../server/test/support/marketData.js";
import { startBackend } from "./backend.js";

const backend = await startBackend();

const control = Fastify();
control.post("/session", async ({ body }) => {
    const user = await backend.signIn(body);
    return { token: user.token, account: (await user.get("/account")).body };
});
control.post("/code", async ({ body }) => ({
    code: backend.inbox.get(body.email),
}));
control.post("/sql", ({ body }) => backend.db.rows(body.text, body.values));
control.post("/sales", async ({ body }) => ({
    added: await storeSales(backend.db, body),
}));

process.send({
    apiUrl: backend.url,
    controlUrl: await control.listen({ host: "127.0.0.1", port: 0 }),
});

process.once("disconnect", async () => {
    await control.close();
    await backend.stop();
});
