// The dev API: the real server with stand-ins handed in, sample data, and a worker beside it.
import { fork } from "node:child_process";
import { once } from "node:events";
import { dateIn } from "@tagworth/rules/dates";
import closeWithGrace from "close-with-grace";
import { buildApi } from "../../server/src/api.js";
import { DEMO_EMAIL, seedDemoAccount } from "../samples/demoAccount.js";
import { seedSampleSales } from "../samples/sales.js";
import { prepareDatabase } from "./database.js";
import { openDevServices } from "./services.js";
import { devSettings } from "./settings.js";

await prepareDatabase(devSettings.DATABASE_URL);
const services = openDevServices();
const { db, clock } = services;

await seedSampleSales(db, dateIn("UTC", clock.now()));
await seedDemoAccount(db, clock.now());

// A process of its own, as in production, so that recognition never holds up a request.
const worker = fork(new URL("./worker.js", import.meta.url));
const workerExit = once(worker, "exit");

const app = await buildApi(services);
const address = await app.listen({
    host: devSettings.HOST,
    port: devSettings.PORT,
});
console.log(
    `The API is at ${address}. Sign in with any email address: its code prints here.`,
);
console.log(`For a year of made-up business, sign in as ${DEMO_EMAIL}.`);

closeWithGrace({ delay: 10_000 }, async ({ err }) => {
    if (err) console.error(err);
    if (worker.connected) worker.disconnect();
    await Promise.all([app.close(), workerExit]);
    await db.close();
});
