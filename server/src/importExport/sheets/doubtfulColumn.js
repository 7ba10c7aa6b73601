import { BARE_SHIPPING, MAY_HOLD_SHIPPING } from "./headings.js";
import { changed, withField } from "./readings.js";

// Each of these holds the amounts of other columns.
const TOTAL_FIELDS = ["totalCost", "soldTotal", "paidTotal"];

/** The first column that the sheet's totals leave in doubt: its `index`, and the possible `readings`. */
export function doubtfulColumn(columns, reading, trials) {
    return (
        mayCountTwice(columns, reading, trials) ??
        mayBeACount(columns, reading, trials) ??
        mayBeInThePrice(columns, reading, trials)
    );
}

function mayCountTwice(columns, reading, trials) {
    const postageColumns = columns.filter(mayBeEitherShipping);
    for (const [index, { words, alternatives }] of columns.entries()) {
        const isRisky = field =>
            TOTAL_FIELDS.includes(field) ||
            ["quantityLeft", "discount"].includes(field) ||
            (field === "shippingCharged" &&
                BARE_SHIPPING.test(words) &&
                postageColumns.length > 1);
        const readings = [reading];
        for (const field of alternatives.filter(isRisky)) {
            const other = changed(reading, withField(index, field));
            if (readings.every(each => trials.rowInDoubt(each, other)))
                readings.push(other);
        }
        if (readings.length > 1) return { index, readings };
    }
    return null;
}

/** Beside a "Price", whole numbers under "Sold" are what an item went for, or how many went. */
function mayBeACount(columns, reading, trials) {
    const { fields } = reading;
    const sold = fields.indexOf("soldPrice");
    const price = columns.findIndex(
        ({ guesses }, index) =>
            !fields[index] &&
            guesses.some(({ field }) => field === "soldPrice"),
    );
    const isInDoubt =
        price !== -1 &&
        columns[sold]?.alternatives.includes("quantitySold") &&
        trials.ownTotalUnder(reading)?.misses !== 0;
    if (!isInDoubt) return null;

    const other = changed(
        reading,
        withField(sold, "quantitySold"),
        withField(price, "soldPrice"),
    );
    return { index: sold, readings: [reading, other] };
}

/** If a payout doesn't take "Shipping" off, the buyer may have paid it as part of the gross. */
function mayBeInThePrice(columns, reading, trials) {
    const { fields } = reading;
    const shipping = fields.indexOf("shipping");
    const price = fields.findIndex(field =>
        ["soldPrice", "paidTotal"].includes(field),
    );
    const isPossible =
        fields.includes("payout") &&
        !fields.includes("shippingCharged") &&
        BARE_SHIPPING.test(columns[shipping]?.words) &&
        mayBeEitherShipping(columns[shipping]) &&
        MAY_HOLD_SHIPPING.test(columns[price]?.words);
    if (!isPossible) return null;

    const other = {
        ...reading,
        fields: fields
            .map(field => (field === "soldPrice" ? "soldTotal" : field))
            .with(shipping, "shippingCharged"),
    };
    return trials.rowInDoubt(reading, other)
        ? { index: shipping, readings: [reading, other] }
        : null;
}

function mayBeEitherShipping({ field, alternatives }) {
    return field === "shipping" && alternatives.includes("shippingCharged");
}
