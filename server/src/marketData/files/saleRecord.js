import { resolve } from "node:path";
import { CURRENCIES } from "@tagworth/rules/money";
import { MAX_TITLE_LENGTH } from "@tagworth/rules/scans";
import { parseBarcode } from "../../catalogue/barcodes.js";
import {
    CellError,
    foreignMark,
    isBlank,
    readAmount,
    readDate,
} from "../../csv/cells.js";
import { missingColumnOf } from "./layout.js";

// Pictures' sources are indexed, as titles are, and an index entry holds about 2,700 bytes.
const MAX_ADDRESS_BYTES = 2000;

/**
 * The sale in one record of a file. Throws a CellError that says what is wrong with it.
 * A photo may be a path only when there is a `photoFolder` to resolve it against.
 */
export function readSale(record, { photoFolder, ...dates }) {
    const missing = missingColumnOf(record);
    if (missing) throw new CellError(`The ${missing} is missing.`);

    const currency = readCurrency(record.currency);
    return {
        title: readTitle(record.title),
        soldPrice: readPrice(record.sold_price, currency),
        currency,
        soldDate: readSoldDate(record.sold_date, dates),
        platform: record.platform,
        saleId: optional(record.sale_id, readId),
        url: optional(record.url, text => readAddress("url", text)),
        condition: optional(record.condition),
        category: optional(record.category),
        barcode: readBarcode(record.barcode),
        photo: optional(record.photo, text => readPhoto(text, photoFolder)),
    };
}

function optional(text, read = String) {
    return isBlank(text) ? null : read(text);
}

function readTitle(text) {
    if (text.length > MAX_TITLE_LENGTH) {
        throw new CellError(
            `The title is over ${MAX_TITLE_LENGTH} characters.`,
        );
    }
    return text.replace(/\s+/g, " ");
}

function readCurrency(text) {
    const code = text.toUpperCase();
    if (!Object.hasOwn(CURRENCIES, code)) {
        throw new CellError(
            `The currency ${JSON.stringify(text.slice(0, 20))} must be one of ${Object.keys(CURRENCIES).join(", ")}.`,
        );
    }
    return code;
}

function readPrice(text, currency) {
    const mark = foreignMark(text, currency);
    if (mark)
        throw new CellError(
            `The price is in ${mark} but the currency is ${currency}.`,
        );

    const cents = readAmount(text);
    if (cents === null || cents <= 0)
        throw new CellError("The sold_price must be above zero.");
    return cents;
}

function readSoldDate(text, { dateOrder, dateLanguage, latestDate }) {
    const date = readDate(plainDate(text), dateOrder, dateLanguage);
    // Some exporters write an unknown date as the year 0 or 1.
    if (date === null || date.startsWith("0"))
        throw new CellError("The sold_date is missing.");
    if (date > latestDate)
        throw new CellError(`The sold_date ${date} is in the future.`);
    return date;
}

/** eBay's pages say "Sold Mar 31, 2026", and many APIs count seconds or milliseconds since 1970. */
function plainDate(text) {
    const seconds = /^(1\d{9})(\d{3})?$/.exec(text)?.[1];
    return seconds
        ? new Date(seconds * 1000).toISOString()
        : text.replace(/^(sold|ended)( on)?:?\s+/i, "");
}

function readId(text) {
    // Many long ids round to the same 1.23E+11, and each would replace the last.
    if (/^\d[.,]\d+E\+\d+$/i.test(text))
        throw new CellError(
            "A spreadsheet has rounded the sale_id. Format its column as text.",
        );
    return text;
}

function readBarcode(text) {
    // Sellers fill this column with words such as "Does not apply".
    if (!/\d/.test(text)) return null;

    // A data frame writes a column of numbers that has blanks as decimals.
    const barcode = parseBarcode(text.replace(/\.0$/, ""));
    if (!barcode) {
        throw new CellError(
            "The barcode must be a UPC, an EAN or an ISBN. In a spreadsheet, format its column as text.",
        );
    }
    return barcode;
}

function readPhoto(text, folder) {
    const isPath = folder !== undefined && !text.includes("://");
    return isPath
        ? withinLimit("photo", resolve(folder, text))
        : readAddress("photo", text);
}

function readAddress(column, text) {
    if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
        throw new CellError(
            `The ${column} must be an address that starts with https:// or http://.`,
        );
    }
    return withinLimit(column, text);
}

function withinLimit(column, text) {
    if (Buffer.byteLength(text) > MAX_ADDRESS_BYTES) {
        throw new CellError(
            `The ${column} is over ${MAX_ADDRESS_BYTES} bytes.`,
        );
    }
    return text;
}
