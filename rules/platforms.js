import { v5 as idFromText } from "uuid";
import * as yup from "yup";
import { settingsEdit } from "./account.js";
import {
    amountByCurrency,
    centsOrZero,
    flag,
    percent,
    text,
} from "./fields.js";
import { omit } from "./lists.js";
import { moneyText } from "./money.js";
import { recordKind } from "./records/kind.js";

export const MAX_PLATFORMS = 100;
export const MAX_PLATFORM_NAME = 60;

const platformOf = (name, feePct, feeFixed = 0, feeMinimum = 0) => ({
    name,
    feePct,
    feeFixed,
    feeMinimum,
    shippingDefault: 0,
});

/** The fees assumed until a platform is chosen. */
export const NO_PLATFORM = { id: null, ...platformOf("No platform", 13) };

export const PRESETS_AS_OF = "US fees as of late 2026";

const LOCAL_SALE = "Local sale";

export const PLATFORM_PRESETS = [
    platformOf("eBay", 13.6, 40),
    platformOf("Poshmark", 20, 0, 295),
    platformOf("Mercari", 10),
    platformOf("Depop", 3.3, 45),
    platformOf("Etsy", 9.5, 45),
    platformOf("Whatnot", 10.9, 30),
    platformOf("Facebook Marketplace", 10, 0, 80),
    platformOf("Vinted", 0),
    platformOf(LOCAL_SALE, 0),
];

/** The presets' fixed and minimum fees are in dollars, so another currency takes only their percentages. */
export const presetsIn = currency =>
    currency === "USD"
        ? PLATFORM_PRESETS
        : PLATFORM_PRESETS.map(({ name, feePct }) => platformOf(name, feePct));

export const isLocalSale = platform => platform.name === LOCAL_SALE;

export const platformSchema = yup.object({
    name: text(MAX_PLATFORM_NAME)
        .required("Enter the platform's name")
        .min(1, "Enter the platform's name"),
    feePct: percent(100).required("Enter the fee, or 0"),
    feeFixed: centsOrZero(),
    feeMinimum: centsOrZero(),
    shippingDefault: centsOrZero(),
    archived: flag(),
});

// Each amount, and the field that keeps it for every currency.
const AMOUNT_FIELDS = {
    feeFixed: "fixedFees",
    feeMinimum: "minimumFees",
    shippingDefault: "shippingCosts",
};

const PLATFORM_ID_NAMESPACE = "5f0c1a52-6c0e-4a3b-9a57-0f5f3f6f2c11";
const nameKey = ({ name }) => name.toLowerCase();

export const PLATFORMS = recordKind({
    name: "platforms",
    noun: "platform",
    limit: MAX_PLATFORMS,
    hasNaturalId: true,
    isPermanent: true,
    loadsFirst: true,
    titleOf: platform => platform.name,
    fields: {
        name: { schema: platformSchema.fields.name },
        feePct: { schema: platformSchema.fields.feePct },
        fixedFees: amountByCurrency(),
        minimumFees: amountByCurrency(),
        shippingCosts: amountByCurrency(),
        archived: { schema: flag(), blank: false },
    },
    related: () => ({ platforms: {} }),
    rules: [
        {
            field: "name",
            code: "name_taken",
            message: "You already have a platform with this name.",
            isBroken: (platform, { platforms }) =>
                platforms.some(other => nameKey(other) === nameKey(platform)),
        },
    ],
});

/** The id comes from the name, so that two offline phones that both add eBay add one platform. */
export function newPlatformId(platform, platforms) {
    let id = idFromText(nameKey(platform), PLATFORM_ID_NAMESPACE);
    // A platform that has been renamed keeps the id of its first name.
    while (platforms.some(other => other.id === id))
        id = idFromText(id, PLATFORM_ID_NAMESPACE);
    return id;
}

/** The platform with `feeFixed`, `feeMinimum` and `shippingDefault` for a sale in `currency`. */
export function platformIn(platform, currency) {
    const amounts = Object.entries(AMOUNT_FIELDS).map(([amount, field]) => [
        amount,
        platform[field][currency] ?? 0,
    ]);
    return { ...platform, ...Object.fromEntries(amounts) };
}

/** The platforms by name, each with its amounts in `currency`. */
export const platformsIn = (platforms, currency) =>
    platforms
        .map(platform => platformIn(platform, currency))
        .sort((a, b) => nameKey(a).localeCompare(nameKey(b)));

/** The reverse of `platformIn`: the fields to store for values typed in `currency`. */
export function platformFields(values, currency) {
    const fields = omit(values, Object.keys(AMOUNT_FIELDS));
    for (const [amount, field] of Object.entries(AMOUNT_FIELDS)) {
        if (amount in values) fields[field] = { [currency]: values[amount] };
    }
    return fields;
}

/** An amount left at 0 must not replace one that another phone typed for the same new platform. */
const withoutZeroAmounts = values =>
    omit(
        values,
        Object.keys(AMOUNT_FIELDS).filter(amount => values[amount] === 0),
    );

/**
 * The edits that add or change a platform with values typed in the account's currency. A new
 * platform becomes the default if there is none, and an archived one stops being it.
 */
export function platformEdits({ action, recordId, values }, settings) {
    const typed = action === "add" ? withoutZeroAmounts(values) : values;
    const fields = platformFields(typed, settings.currency);
    const edit = { kind: PLATFORMS, action, recordId, fields };
    const { defaultPlatformId } = settings;

    if (action === "add" && !defaultPlatformId)
        return [edit, settingsEdit({ defaultPlatformId: recordId }, settings)];
    if (values.archived && recordId === defaultPlatformId)
        return [edit, settingsEdit({ defaultPlatformId: null }, settings)];
    return [edit];
}

/** The edits that add several presets. The first becomes the default if there is none. */
export function presetEdits(presets, platforms, settings) {
    const ids = presets.map(preset => newPlatformId(preset, platforms));
    return presets.flatMap((values, place) =>
        platformEdits(
            { action: "add", recordId: ids[place], values },
            place === 0 ? settings : { ...settings, defaultPlatformId: ids[0] },
        ),
    );
}

/** What the platform keeps of a sale. It rounds up, which rounds the seller's net down. */
export function feesOn(price, { feePct, feeFixed, feeMinimum }) {
    const basisPoints = Math.round(feePct * 100);
    return Math.max(
        Math.ceil((price * basisPoints) / 10_000) + feeFixed,
        feeMinimum,
    );
}

/** What the seller is left with after fees and shipping. */
export function netOf(price, platform) {
    return price - feesOn(price, platform) - platform.shippingDefault;
}

/** The platform whose fees apply: the chosen one, or else the account's default. */
export function platformFor(platforms, chosenId, defaultId) {
    const withId = id => platforms.find(platform => platform.id === id);
    // One phone can archive a platform while another makes it the default.
    const usual = withId(defaultId)?.archived ? null : withId(defaultId);
    return withId(chosenId) ?? usual ?? NO_PLATFORM;
}

/** "13.6% + $0.40 fee · $5.00 shipping". */
export function feesText(
    { feePct, feeFixed, feeMinimum, shippingDefault },
    currency,
) {
    const parts = [
        `${feePct}%`,
        feeFixed > 0 && ` + ${moneyText(feeFixed, currency)}`,
        " fee",
        feeMinimum > 0 && `, at least ${moneyText(feeMinimum, currency)}`,
        shippingDefault > 0 &&
            ` · ${moneyText(shippingDefault, currency)} shipping`,
    ];
    return parts.filter(Boolean).join("");
}
