// The photos of expenses' receipts, which are shared a tax year at a time.
import { groupBy } from "./lists.js";
import { taxYearOf } from "./taxYear.js";

/** A Map from each tax year to its expenses that have a receipt, in any currency. */
export function receiptsByYear({ expenses, taxYearStart }) {
    return groupBy(
        expenses.filter(expense => expense.photoId !== null),
        expense => taxYearOf(expense.date, taxYearStart),
    );
}

export const receiptFileName = ({ date, category, id }) =>
    `${date}-${category}-${id}.jpg`;

export const receiptsZipName = year => `tagworth-receipts-${year}.zip`;
