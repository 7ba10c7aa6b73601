import { SETTINGS } from "@tagworth/rules/account";
import {
    MAX_PLATFORMS,
    newPlatformId,
    platformEdits,
    platformIn,
    PLATFORMS,
    platformsIn,
} from "@tagworth/rules/platforms";
import { Refusal } from "../core/refusal.js";
import { applyOrRefuse } from "../records/edits.js";
import { listRecords } from "../records/store.js";

/** The account's platforms by name, with their amounts in its present currency. */
export async function listPlatforms(db, userId) {
    const [{ currency }] = await listRecords(db, SETTINGS, userId);
    return platformsIn(await listRecords(db, PLATFORMS, userId), currency);
}

export async function findPlatform(db, userId, id) {
    const [platform] = await listRecords(db, PLATFORMS, userId, { id });
    return platform;
}

/** Call it with the user locked. */
export async function addPlatform(tx, userId, values, now) {
    const platforms = await listRecords(tx, PLATFORMS, userId);
    if (platforms.length >= MAX_PLATFORMS) {
        throw new Refusal(
            409,
            "too_many_platforms",
            `An account can have up to ${MAX_PLATFORMS} platforms.`,
        );
    }
    const recordId = newPlatformId(values, platforms);
    return savePlatform(tx, userId, { action: "add", recordId, values }, now);
}

/** Call it with the user locked. */
export const changePlatform = (tx, userId, recordId, values, now) =>
    savePlatform(tx, userId, { action: "change", recordId, values }, now);

async function savePlatform(tx, userId, saving, now) {
    const [settings] = await listRecords(tx, SETTINGS, userId);
    const [platform] = await applyOrRefuse(
        tx,
        userId,
        platformEdits(saving, settings),
        now,
    );
    return platformIn(platform, settings.currency);
}
