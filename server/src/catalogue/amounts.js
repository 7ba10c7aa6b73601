// Sizes, quantities and measures, which are numbers in a title that name no model.

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const LETTER_SIZE = "x{0,3}[sl]|m|[2-6]xl?t?|x?lt|small|medium|large";

const SIZE = anyOf(
    String.raw`(?:size|sz)s?[ :.]*(?:${NUMBER}(?: ?x ?\d+|[a-z])?|${LETTER_SIZE})`,
    String.raw`(?:us|uk|eur?) ?\d\d?(?:[.,]5)?`,
    // Waist and leg, as in "34x32" and "W34 L32", and a suit's "42R".
    String.raw`w?[2-4]\dw? ?(?:[x/] ?l?|l)(?:2[6-9]|3[0-8])l?`,
    String.raw`(?:3[4-9]|[45]\d)[rl]`,
    "x{1,3}[ -]?(?:lt?|large|small)|xxs|[2-6]xlt?|small|medium|large",
);

const PRICE_OR_SHARE = anyOf(`(?<=[$£€])${NUMBER}`, `${NUMBER} ?%`);

// Without it, the apertures "f/1.8", "F1.8" and "1:1.8" all read as "1.8".
const APERTURE_PREFIX = /(?<![a-z\d])(?:f\/?|1:) ?(?=\d[.,]\d)/iy;

const QUANTITY = anyOf(
    String.raw`(?:lot|set|pack|box|bundle|case) of \(?(\d+)`,
    String.raw`(\d{1,2})[ -]?(?:pack|pk|pairs?)`,
    String.raw`(?<=^|\()([2-9]) ?x(?! ?\d\d?\b)`,
    String.raw`(?<=^\()(\d{1,2})(?=\))`,
);

/** Each unit as sellers write it, with the unit that it is compared in and how many of those it holds. */
const UNITS = [
    ["gb|gig", "gb", 1],
    ["tb", "gb", 1000],
    ["mm", "mm", 1],
    ["cm", "mm", 10],
    [`inch|inches|in(?![ -]?\\d| hand| stock| box)|"|”|''`, "in", 1],
    ["ft|foot|feet", "in", 12],
    ["ml", "ml", 1],
    ["oz|ounces?", "oz", 1],
    ["qts?|quarts?", "oz", 32],
    ["cups?", "cup", 1],
    ["grams?", "g", 1],
    ["lbs?|pounds?", "g", 454],
    ["kg", "g", 1000],
    ["pcs?|pieces?", "pc", 1],
    ["mp|megapixels?", "mp", 1],
    ["ghz", "ghz", 1],
    ["kt?|karat", "k", 1],
];
const MEASURE = anyOf(
    `(${NUMBER})[ +-]*(?:${UNITS.map(([written]) => `(${written})`).join("|")})`,
);

function anyOf(...patterns) {
    return new RegExp(
        `(?<![a-z\\d])(?:${patterns.join("|")})(?![a-z\\d])`,
        "iy",
    );
}

/** The size, quantity or measure that starts at `start` of a title, as a token, or null. */
export function amountAt(title, start) {
    const matchOf = pattern => {
        pattern.lastIndex = start;
        return pattern.exec(title);
    };
    const spanOf = match => ({ start, end: start + match[0].length });

    const figure = matchOf(PRICE_OR_SHARE) ?? matchOf(APERTURE_PREFIX);
    if (figure) return { role: "chatter", term: figure[0], ...spanOf(figure) };

    const size = matchOf(SIZE);
    if (size) return { role: "size", term: size[0], ...spanOf(size) };

    const quantity = matchOf(QUANTITY);
    if (quantity) {
        const term = quantity.slice(1).join("");
        return { role: "quantity", term, ...spanOf(quantity) };
    }

    const measure = matchOf(MEASURE);
    return (
        measure && {
            role: "measure",
            term: termOf(measure),
            ...spanOf(measure),
        }
    );
}

function termOf([, number, ...units]) {
    const [, unit, factor] = UNITS[units.findIndex(Boolean)];
    const value = Number(number.replace(",", ".")) * factor;
    return `${Math.min(Math.round(value * 10) / 10, 1e9)}${unit}`;
}

/** A measure's term, such as "1000gb", as `{value, unit}`. */
export function measureOf(term) {
    return { value: parseFloat(term), unit: term.replace(/^[\d.]+/, "") };
}
