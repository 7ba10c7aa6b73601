import * as yup from "yup";
import { centsOrZero, flag, percent, text } from "./fields.js";
import { moneyText } from "./money.js";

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

export const PLATFORM_PRESETS = [
    platformOf("eBay", 13.6, 40),
    platformOf("Poshmark", 20, 0, 295),
    platformOf("Mercari", 10),
    platformOf("Depop", 3.3, 45),
    platformOf("Etsy", 9.5, 45),
    platformOf("Whatnot", 10.9, 30),
    platformOf("Facebook Marketplace", 10, 0, 80),
    platformOf("Vinted", 0),
    platformOf("Local sale", 0),
];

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
    return withId(chosenId) ?? withId(defaultId) ?? NO_PLATFORM;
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
