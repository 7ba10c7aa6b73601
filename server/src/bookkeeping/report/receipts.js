import { EXPENSES } from "@tagworth/rules/expenses";
import { receiptFileName, receiptsByYear } from "@tagworth/rules/receipts";
import { Zip, ZipPassThrough } from "fflate";
import { findCleanImage } from "../../photos/store.js";
import { listRecords } from "../../records/store.js";

/** The bytes of a ZIP file of one tax year's receipts. A photo is read only when it is wanted. */
export async function* receiptsZip(db, { id: userId, taxYearStart }, year) {
    const expenses = await listRecords(db, EXPENSES, userId);
    const inYear = receiptsByYear({ expenses, taxYearStart }).get(year) ?? [];

    const chunks = [];
    const zip = new Zip((error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
    });
    for (const expense of inYear) {
        const jpeg = await findCleanImage(db, userId, expense.photoId);
        const file = new ZipPassThrough(receiptFileName(expense));
        zip.add(file);
        file.push(jpeg, true);
        yield* chunks.splice(0);
    }
    zip.end();
    yield* chunks;
}
