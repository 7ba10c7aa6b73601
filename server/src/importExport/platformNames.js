import { listedPlatformIds } from "@tagworth/rules/listings";
import { PLATFORM_PRESETS } from "@tagworth/rules/platforms";
import { plainTitle } from "./titles.js";

const SEPARATOR = /[,;/|+&"\r\n]/;
const NAME = /\s*(?:"((?:[^"]|"")+)"|([^,;/|+&\r\n]+))/g;

const NICKNAMES = new Map([
    ["posh", "poshmark"],
    ["pm", "poshmark"],
    ["merc", "mercari"],
    ["ebaycom", "ebay"],
    ...["fb", "fbm", "fbmp", "facebook", "fbmarketplace", "marketplace"].map(
        name => [name, "facebookmarketplace"],
    ),
]);

/** The same for every spelling and nickname of a platform. */
export function platformKey(name) {
    const key = plainTitle(name).replaceAll(" ", "");
    return NICKNAMES.get(key) ?? key;
}

export const isMarketplace = name =>
    PLATFORM_PRESETS.some(
        preset => platformKey(preset.name) === platformKey(name),
    );

/** The names in a cell such as "eBay, Poshmark" or "eBay / Posh". Quotation marks keep a name whole. */
export function platformsIn(cell) {
    const names = [...(cell ?? "").matchAll(NAME)].map(
        ([, quoted, plain]) => quoted?.replaceAll('""', '"') ?? plain.trim(),
    );
    return [...new Set(names.filter(Boolean))];
}

export function platformsText(names) {
    return names
        .map(name =>
            SEPARATOR.test(name) ? `"${name.replaceAll('"', '""')}"` : name,
        )
        .join(", ");
}

/** The names of the platforms that an item is listed on, sorted. */
export function listingsOf(item, platformNames) {
    return listedPlatformIds(item)
        .flatMap(id => platformNames.get(id) ?? [])
        .sort();
}
