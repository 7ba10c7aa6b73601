// A workbook holds £5 as 5 and 13% as 0.13, and keeps the sign in the cell's format, which
// read-excel-file leaves out. A library that gave formats too took several times the memory.
import { posix } from "node:path";
import { strFromU8, unzipSync } from "fflate";
import { Parser } from "saxen";
import { currencyMark } from "../../csv/cells.js";

const BUILT_IN_FORMATS = [
    ["9", "0%"],
    ["10", "0.00%"],
];
// "[$£-809]" is a currency sign with its locale.
const SIGN_WITH_LOCALE = /\[\$([^\]-]*)[^\]]*\]/g;
// Colours and conditions, then padding as wide as the next character.
const NOT_SHOWN = /\[[^\]]*\]|[_*]./g;

/** Calls `visit(row, column, sign)` for each cell of a tab that is shown with "%" or a currency. */
export function visitSignedCells(file, tabName, visit) {
    const signs = signsByStyle(file);
    if (!signs.some(Boolean)) return;
    visitTags(file, pathOfTab(file, tabName), {
        c({ r: address, s: style }) {
            if (address && signs[style])
                visit(...placeOf(address), signs[style]);
        },
    });
}

function signsByStyle(file) {
    const formats = new Map(BUILT_IN_FORMATS);
    let signs = [];
    visitTags(file, "/xl/styles.xml", {
        numFmt: ({ numFmtId, formatCode }, decode) =>
            formats.set(numFmtId, decode(formatCode)),
        // The `xf` tags before this one are named styles, which cells don't point to.
        cellXfs: () => (signs = []),
        xf: ({ numFmtId }) => signs.push(signIn(formats.get(numFmtId))),
    });
    return signs;
}

function signIn(format = "") {
    const shown = format.replace(SIGN_WITH_LOCALE, "$1").replace(NOT_SHOWN, "");
    // A quoted or escaped "%" is only text, and doesn't scale the number.
    const isPercent = shown.replace(/"[^"]*"|\\./g, "").includes("%");
    return isPercent ? "%" : currencyMark(shown);
}

function pathOfTab(file, tabName) {
    const ids = new Map();
    visitTags(file, "/xl/workbook.xml", {
        sheet: ({ name, "r:id": id }, decode) => ids.set(decode(name), id),
    });
    const paths = new Map();
    visitTags(file, "/xl/_rels/workbook.xml.rels", {
        Relationship: ({ Id, Target }) =>
            paths.set(Id, posix.resolve("/xl", Target)),
    });
    return paths.get(ids.get(tabName));
}

/** "C2" → [1, 2]. */
function placeOf(address) {
    const [, letters, row] = /^([A-Z]+)(\d+)$/.exec(address);
    const column = [...letters].reduce(
        (number, letter) => number * 26 + parseInt(letter, 36) - 9,
        0,
    );
    return [row - 1, column - 1];
}

/** Calls each tag's visitor with its attributes, and a function that decodes their entities. */
function visitTags(file, path, visitors) {
    const parts = unzipSync(file, {
        filter: ({ name }) => `/${name}` === path,
    });
    const parser = new Parser();
    parser.on("openTag", (name, attributes, decode) =>
        visitors[name.split(":").pop()]?.(attributes(), decode),
    );
    for (const xml of Object.values(parts)) parser.parse(strFromU8(xml));
}
