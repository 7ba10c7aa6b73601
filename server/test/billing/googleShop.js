import { randomUUID } from "node:crypto";
import pino from "pino";
import { playStore } from "../../src/billing/google/playStore.js";
import { DAY_MS, shifted } from "../../src/core/clock.js";
import { startTestServer } from "../support/server.js";
import { startPlayServer } from "./playServer.js";

/** A server that asks a local Google Play, with the means to buy there. */
export async function startGoogleShop() {
    const now = () => server.clock.now();
    const play = await startPlayServer(now);
    const logLines = [];
    const server = await startTestServer({
        stores: { google: playStore(play.connection) },
        log: pino({ level: "warn" }, { write: line => logLines.push(line) }),
    });

    /** A subscription's state, paid up to `days` from now. */
    const standing = (state, days) => ({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [
            {
                productId: "plan_monthly",
                expiryTime: shifted(now(), days * DAY_MS),
            },
        ],
    });

    return {
        server,
        play,
        logLines,

        buyPack(user, fields) {
            const token = randomUUID();
            play.packs.set(token, {
                purchaseState: 0,
                purchaseTimeMillis: String(now().getTime()),
                obfuscatedExternalAccountId: user.id,
                ...fields,
            });
            return token;
        },

        subscribe(user, fields) {
            const token = randomUUID();
            play.plans.set(token, {
                ...standing("ACTIVE", 30),
                startTime: now(),
                externalAccountIdentifiers: {
                    obfuscatedExternalAccountId: user.id,
                },
                ...fields,
            });
            return token;
        },

        setStanding: (token, state, days) =>
            Object.assign(play.plans.get(token), standing(state, days)),

        send: (user, token) =>
            user.post("/billing/verify", {
                store: "google",
                productId: play.plans.has(token)
                    ? "plan_monthly"
                    : "credits_10",
                receipt: token,
            }),

        stop: () => Promise.all([server.stop(), play.stop()]),
    };
}
