import { isIsbn, isSameBarcode } from "./barcodes.js";
import { sumOf } from "./lists.js";
import { foldText } from "./text.js";

export const searchWords = search =>
    foldText(search).split(/\s+/).filter(Boolean);

/** Whether a scan's title, category or barcode has each of the words. The API searches the same way. */
export function hasWords({ title, suggestedTitle, category, barcode }, words) {
    const text = foldText(
        [title ?? suggestedTitle, category, barcode].join(" "),
    );
    return words.every(word => text.includes(word));
}

/**
 * Whether a barcode stands for this scan's item. One that needed a photo may be on other items too,
 * as a comic's, a toy range's or a shop's sticker is. An ISBN never is.
 */
export const isScanOfBarcode = (scan, barcode) =>
    isSameBarcode(barcode, scan.barcode) &&
    (scan.photoIds.length === 0 || isIsbn(barcode));

/** The first of `scans` that found sales for this barcode or title. */
export function findPriced(scans, { barcode, title }) {
    const wording = text => searchWords(text).join(" ");
    const isSameItem = title
        ? scan => wording(scan.title) === wording(title)
        : scan => isScanOfBarcode(scan, barcode);
    return scans.find(
        scan =>
            scan.status === "done" && scan.compCount > 0 && isSameItem(scan),
    );
}

const isRepeatOf = (scan, earlier) =>
    scan.isRepeat &&
    scan.title === earlier.title &&
    isSameBarcode(scan.barcode, earlier.barcode);

/**
 * The totals of some `{ scan, judgement }` rows, newest first. `profit` is that of the BUYs with an
 * asking price. Only a barcode's last repeat counts, and a scan in another currency is in neither amount.
 */
export function scanTotals(rows, currency) {
    const isLatest = ({ scan }, place) =>
        !rows.slice(0, place).some(newer => isRepeatOf(newer.scan, scan));
    const priced = rows
        .filter(isLatest)
        .filter(({ judgement }) => judgement?.figures.compCount > 0);
    const counted = priced
        .filter(({ scan }) => scan.currency === currency)
        .map(row => row.judgement);
    const buys = counted.filter(
        ({ verdict, estProfit }) => verdict === "BUY" && estProfit !== null,
    );
    const total = (judgements, amountOf) =>
        judgements.length > 0 ? sumOf(judgements, amountOf) : null;

    return {
        scanCount: rows.length,
        value: total(counted, ({ figures }) => figures.compMedian),
        buyCount: buys.length,
        profit: total(buys, ({ estProfit }) => estProfit),
        otherCurrencyCount: priced.length - counted.length,
    };
}
