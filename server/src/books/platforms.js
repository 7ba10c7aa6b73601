import { groupBy } from "@tagworth/rules/lists";
import { MAX_PLATFORMS, PLATFORM_PRESETS } from "@tagworth/rules/platforms";
import { Refusal } from "../core/refusal.js";
import { sum } from "./amounts.js";
import { plainTitle } from "./titles.js";

const NICKNAMES = new Map([
    ["posh", "poshmark"],
    ["pm", "poshmark"],
    ["merc", "mercari"],
    ["ebaycom", "ebay"],
    ...["fb", "fbm", "fbmp", "facebook", "fbmarketplace", "marketplace"].map(
        name => [name, "facebookmarketplace"],
    ),
]);

function platformKey(name) {
    const key = plainTitle(name).replaceAll(" ", "");
    return NICKNAMES.get(key) ?? key;
}

/** Respells each entry's platform as the account or a preset does: "posh" becomes "Poshmark". */
export function respellPlatforms(entries, platforms) {
    const names = new Map(
        [...PLATFORM_PRESETS, ...platforms].map(({ name }) => [
            platformKey(name),
            name,
        ]),
    );
    const named = entries.filter(entry => entry.fields?.platform);
    for (const [typed, group] of groupBy(
        named,
        entry => entry.fields.platform,
    )) {
        if (platforms.some(({ name }) => name === typed)) continue;
        const key = platformKey(typed);
        if (!names.has(key)) names.set(key, typed);
        group.forEach(({ fields }) => (fields.platform = names.get(key)));
    }
}

/**
 * The platforms that `changes` name and the account lacks. The busiest comes first, since an
 * account's first platform becomes its default.
 */
export function missingPlatforms(changes, platforms) {
    const existing = new Set(platforms.map(({ name }) => name));
    const onMissing = changes.filter(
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
    const sales = sum(items.map(item => item.soldPrice));
    const fees = sum(items.map(item => item.fees));
    return sales > 0
        ? Math.min(100, Number(((fees * 100) / sales).toFixed(1)))
        : 0;
}
