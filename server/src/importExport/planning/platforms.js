import { groupBy } from "@tagworth/rules/lists";
import { MAX_PLATFORMS, PLATFORM_PRESETS } from "@tagworth/rules/platforms";
import { Refusal } from "../../core/refusal.js";
import { totalOf } from "../amounts.js";
import { platformKey } from "../platformNames.js";

/** Respells each entry's platform as the account or a preset does: "posh" becomes "Poshmark". */
export function respellPlatforms(entries, platforms) {
    const names = new Map(
        [...PLATFORM_PRESETS, ...platforms].map(({ name }) => [
            platformKey(name),
            name,
        ]),
    );
    const spellings = new Map(platforms.map(({ name }) => [name, name]));
    function respelled(typed) {
        if (!spellings.has(typed)) {
            const key = platformKey(typed);
            if (!names.has(key)) names.set(key, typed);
            spellings.set(typed, names.get(key));
        }
        return spellings.get(typed);
    }
    for (const { fields } of entries) {
        if (fields?.platform) fields.platform = respelled(fields.platform);
        if (fields?.listings)
            fields.listings = [
                ...new Set(fields.listings.map(respelled)),
            ].sort();
    }
}

/**
 * The platforms that `changes` name and the account lacks. The busiest comes first, since an
 * account's first platform becomes its default.
 */
export function missingPlatforms(changes, platforms) {
    const existing = new Set(platforms.map(({ name }) => name));
    const listings = changes
        .flatMap(each => each.listings ?? [])
        .map(platform => ({ platform }));
    const onMissing = [...changes, ...listings].filter(
        ({ platform }) => platform && !existing.has(platform),
    );
    const groups = [...groupBy(onMissing, ({ platform }) => platform)];
    if (existing.size + groups.length > MAX_PLATFORMS) {
        throw new Refusal(
            409,
            "too_many_platforms",
            `This file names ${groups.length} new platforms, and an account can have up to ${MAX_PLATFORMS}.`,
        );
    }
    return groups
        .sort(([, a], [, b]) => b.length - a.length)
        .map(
            ([name, items]) =>
                PLATFORM_PRESETS.find(preset => preset.name === name) ?? {
                    name,
                    feePct: feePctPaid(items),
                    feeFixed: 0,
                    feeMinimum: 0,
                },
        );
}

function feePctPaid(items) {
    const sales = totalOf(items, "soldPrice");
    const fees = totalOf(items, "fees");
    return sales > 0
        ? Math.min(100, Number(((fees * 100) / sales).toFixed(1)))
        : 0;
}
