import { exportFileName } from "@tagworth/rules/importExport";
import { salesOf } from "@tagworth/rules/ledger";
import { groupBy } from "@tagworth/rules/lists";
import { receiptsByYear, receiptsZipName } from "@tagworth/rules/receipts";
import { taxYearText } from "@tagworth/rules/taxYear";
import { countText } from "@tagworth/rules/text";
import { ledgerFileName } from "@tagworth/rules/yearReport";

const OPENS_IN = "The file opens in Excel, Numbers and Google Sheets.";
const ITEM_ROWS = `Each row has an item's cost, prices, dates, fees, shipping and profit. ${OPENS_IN}`;

const newestFirst = byYear => [...byYear].sort(([a], [b]) => b - a);

/** The files that an account's books can be exported as. Each holds "items", the "ledger" or "receipts". */
export function exportFilesOf(books) {
    const salesByYear = groupBy(salesOf(books), sale =>
        sale.soldDate.slice(0, 4),
    );

    return [
        {
            holds: "items",
            label: "All items",
            name: exportFileName(),
            contents: countText(books.items.length, "item"),
            description: ITEM_ROWS,
        },
        {
            holds: "ledger",
            label: "Whole ledger",
            name: ledgerFileName(),
            contents: "Everything, by date",
            description: `There is a row for each purchase, sale, return, removal and expense. ${OPENS_IN}`,
        },
        ...newestFirst(salesByYear).map(([year, sales]) => ({
            holds: "items",
            label: `${year} sales`,
            name: exportFileName(year),
            contents: `${countText(sales.length, "sale")} in ${year}`,
            description: ITEM_ROWS,
            year,
        })),
        ...newestFirst(receiptsByYear(books)).map(([year, expenses]) => ({
            holds: "receipts",
            label: `${taxYearText(year, books.taxYearStart)} receipts`,
            name: receiptsZipName(year),
            contents: countText(expenses.length, "receipt"),
            description:
                "Each photo is named by its date and category. The ledger has that name beside its expense.",
            year,
        })),
    ];
}
