// A report reads every record of the account, so it runs off the API's own thread.
import { yearReport } from "@tagworth/rules/yearReport";
import { spreadsheetText } from "../../importExport/exporting/spreadsheet.js";
import { readBooks } from "../store.js";
import { ledgerTable } from "./rows.js";

async function reportFigures(db, { user, year }) {
    return yearReport(await readBooks(db, user), year);
}

async function reportPdf(db, { user, year, today }) {
    // Loading pdfkit at the top would slow the start of every thread, and most only import files.
    const { reportAsPdf } = await import("./pdf.js");
    const report = await reportFigures(db, { user, year });
    return reportAsPdf(report, { email: user.email, today });
}

async function ledgerCsv(db, { user, year }) {
    return spreadsheetText(ledgerTable(await readBooks(db, user), year));
}

export const REPORT_TASKS = { reportFigures, reportPdf, ledgerCsv };
