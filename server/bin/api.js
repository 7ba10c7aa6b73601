import closeWithGrace from "close-with-grace";
import { buildApi } from "../src/api.js";
import { smtpMailer } from "../src/auth/mailer.js";
import { apiSettings } from "../src/settings.js";
import { servicesOrExit } from "./servicesOrExit.js";

const services = await servicesOrExit(apiSettings);
const { settings, log, db } = services;

const app = await buildApi({ ...services, mailer: smtpMailer(settings) });
await app.listen({ host: settings.HOST, port: settings.PORT });

closeWithGrace({ delay: 30_000, logger: log }, async ({ err }) => {
    if (err) log.error(err.stack);
    await app.close();
    await db.close();
});
