import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from "@tagworth/rules/importExport";
import { stringify } from "csv-stringify/sync";
import { unzipSync } from "fflate";
import readExcelFile from "read-excel-file/universal";
import { Refusal } from "../../core/refusal.js";
import { visitSignedCells } from "./cellFormats.js";

// Exactly three decimals could be taken for thousands.
const numberText = number =>
    Number(number.toFixed(2)) === number ? String(number) : number.toFixed(6);

const AS_CSV = {
    bom: true,
    cast: {
        boolean: String,
        date: date => date.toISOString().replace("T00:00:00.000Z", ""),
        number: numberText,
    },
};

/** The tabs of an .xlsx workbook that hold anything, as `{name, csv}`. Null for any other file. */
export async function readWorkbook(file) {
    const size = unpackedSize(file);
    if (size === null) return null;
    if (size > MAX_IMPORT_BYTES) {
        throw new Refusal(
            413,
            "too_large",
            `This workbook is too large once unpacked. ${FILE_TOO_LARGE}`,
        );
    }
    try {
        const tabs = await readExcelFile(file);
        for (const tab of tabs) addSigns(file, tab);
        return tabs
            .filter(({ data }) => data.length > 0)
            .map(({ sheet, data }) => ({
                name: sheet,
                csv: Buffer.from(stringify(data, AS_CSV)),
            }));
    } catch {
        throw new Refusal(
            400,
            "workbook",
            "This workbook can't be read. Save it again as an Excel workbook (.xlsx) or as CSV.",
        );
    }
}

/** Writes a tab's amounts with their currency and its rates with "%", as the seller sees them. */
function addSigns(file, { sheet, data }) {
    visitSignedCells(file, sheet, (row, column, sign) => {
        const value = data[row]?.[column];
        if (typeof value !== "number") return;
        data[row][column] =
            sign === "%"
                ? `${Number((value * 100).toFixed(6))}%`
                : `${sign} ${numberText(value)}`;
    });
}

/** Read from the zip's index, without unpacking anything. Null if the file is not a zip. */
function unpackedSize(file) {
    let size = 0;
    try {
        unzipSync(file, {
            filter({ originalSize }) {
                size += originalSize;
                return false;
            },
        });
        return size;
    } catch {
        return null;
    }
}
