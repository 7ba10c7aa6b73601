import { readFile } from "node:fs/promises";
import {
    DEEP_SCAN_CREDITS,
    FAIR_USE_SCANS,
    FREE_SCANS,
} from "@tagworth/rules/allowance";
import Mustache from "mustache";

const PAGE_TITLES = {
    privacy: "Privacy",
    terms: "Terms of use",
    "delete-account": "Delete your account",
};

const readTemplate = name =>
    readFile(new URL(`./templates/${name}.mustache`, import.meta.url), "utf8");

export async function pageRoutes(app, { settings }) {
    const frame = await readTemplate("frame");
    const facts = {
        operator: settings.OPERATOR_NAME,
        supportEmail: settings.SUPPORT_EMAIL,
        freeScans: FREE_SCANS,
        fairUseScans: FAIR_USE_SCANS,
        deepScanCredits: DEEP_SCAN_CREDITS,
    };

    for (const [name, title] of Object.entries(PAGE_TITLES)) {
        const html = Mustache.render(
            frame,
            { ...facts, title },
            { content: await readTemplate(name) },
        );
        app.get(`/${name}`, { config: { public: true } }, (request, reply) =>
            reply.type("text/html; charset=utf-8").send(html),
        );
    }
}
