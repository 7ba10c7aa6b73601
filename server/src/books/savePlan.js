import { randomUUID } from "node:crypto";
import { dateIn } from "@tagworth/rules/dates";
import { checkRoom } from "../account/room.js";
import { saveItems } from "../items/store.js";
import { addPlatform, listPlatforms } from "../platforms/store.js";
import { rebuildSnapshots } from "../snapshots/store.js";
import { rememberEntries } from "./store.js";

/** Carries out a plan that was made in the same transaction, with the user locked. */
export async function savePlan(tx, user, plan, now) {
    for (const platform of plan.newPlatforms)
        await addPlatform(tx, user.id, platform);
    const platforms = await listPlatforms(tx, user.id);

    const steps = plan.steps
        .filter(step => !step.skip)
        .map(step => ({ itemId: step.item?.id ?? randomUUID(), ...step }));
    const items = changedItems(steps, platforms, user.currency);
    if (items.length > 0) {
        await saveItems(tx, user.id, items, now);
        await checkRoom(tx, user.id, "items");
        await rebuildSnapshots(tx, user, dateIn(user.timeZone, now));
    }
    await rememberEntries(tx, user.id, tiedToItems(plan.entries, steps));
    await checkRoom(tx, user.id, "imported_entries");
}

function changedItems(steps, platforms, currency) {
    const platformIds = new Map(platforms.map(({ id, name }) => [name, id]));
    // An item that is refunded and sold again has two steps, and the new sale must come last.
    const undoingsFirst = [
        ...steps.filter(step => step.entry.reversed),
        ...steps.filter(step => !step.entry.reversed),
    ];

    const items = new Map();
    for (const { itemId: id, item, changes } of undoingsFirst) {
        if (Object.keys(changes).length === 0) continue;
        const { platform, ...fields } = changes;
        if (platform) fields.platformId = platformIds.get(platform);
        if (!item) fields.currency = currency;
        items.set(id, { id, ...items.get(id), ...fields });
    }
    return [...items.values()];
}

function tiedToItems(entries, steps) {
    const stepsByKey = new Map(steps.map(step => [step.entry.key, step]));
    return entries.map(entry => {
        const step = stepsByKey.get(entry.key);
        return step
            ? {
                  ...entry,
                  itemId: step.itemId,
                  estimates: { ...entry.estimates, ...step.estimates },
              }
            : entry;
    });
}
