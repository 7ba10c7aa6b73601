// The ISO 3166 regions in which each currency of money.js is the everyday one.
const REGIONS = {
    CAD: "CA",
    GBP: "GB GG IM JE",
    EUR: "AD AT AX BE BG CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM VA XK YT",
    AUD: "AU",
    NZD: "NZ",
    CHF: "CH LI",
    SEK: "SE",
    NOK: "NO SJ",
    DKK: "DK FO GL",
    PLN: "PL",
    MXN: "MX",
    INR: "IN",
};

/** The currency of a locale's region: "en-SE" gives SEK. Anywhere else gets the US dollar. */
export function currencyOfLocale(locale) {
    const [, region] =
        /^[a-z]+(?:-[A-Z][a-z]{3})?-([A-Z]{2})\b/.exec(locale) ?? [];
    const isUsedThere = currency =>
        REGIONS[currency].split(" ").includes(region);
    return Object.keys(REGIONS).find(isUsedThere) ?? "USD";
}
