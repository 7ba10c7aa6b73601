// The report's paper: its colours, headings and tables, drawn with pdfkit.
import PdfDocument from "pdfkit";
import { fontFor, FONTS, openFont } from "./fonts.js";

export const COLORS = {
    primary: "#1565C0",
    tint: "#E3F2FD",
    ink: "#212121",
    muted: "#616161",
    divider: "#E0E0E0",
    caution: "#92400E",
    inverse: "#FFFFFF",
};

export const MARGIN = 48;
const BODY_SIZE = 9;
const CELL_PADDING = { vertical: 3, horizontal: 5 };
const FIGURE_GAP = 16;

// A heading with less room than this under it would be stranded from its table.
const SHORTEST_SECTION = 90;

// Where these currencies are used, printers hold US Letter. Elsewhere they hold A4.
const LETTER_CURRENCIES = ["USD", "CAD", "MXN"];

export function newDocument({ title, currency, today }) {
    const document = new PdfDocument({
        size: LETTER_CURRENCIES.includes(currency) ? "LETTER" : "A4",
        margin: MARGIN,
        font: FONTS.regular,
        lang: "en",
        info: {
            Title: title,
            Creator: "Tagworth",
            CreationDate: new Date(today),
        },
        // Page numbers are written last, when the count is known.
        bufferPages: true,
    });
    for (const name of Object.keys(FONTS))
        document.registerFont(name, openFont(name));
    return document;
}

/** A column is `{x, width}`. This one spans the page. */
export const fullColumn = document => ({
    x: MARGIN,
    width: document.page.width - 2 * MARGIN,
});

/** Writes a paragraph in a column, under whatever came last. */
export function write(document, text, { x, width }, style = {}) {
    const {
        font = fontFor(text),
        size = BODY_SIZE,
        color = "ink",
        align,
    } = style;
    document
        .font(font)
        .fontSize(size)
        .fillColor(COLORS[color])
        .text(text, x, document.y, { width, align });
}

export function writeHeading(document, text, column, color = "primary") {
    if (document.y + SHORTEST_SECTION > document.page.maxY())
        document.addPage();
    write(document, text, column, { font: "strong", size: 12, color });
    document.y += 2;
}

export function writeNote(document, text, column) {
    document.y += 4;
    write(document, text, column, { size: 8, color: "muted" });
}

/** The width of each column of figures: room for its longest, so that no figure wraps. */
function figureWidths(document, rows) {
    document.font("strong").fontSize(BODY_SIZE);
    return rows[0].figures.map(
        (_, place) =>
            FIGURE_GAP +
            Math.max(
                ...rows.map(row => document.widthOfString(row.figures[place])),
            ),
    );
}

function cellsOf({ name, figures, isHeader, isTotal }) {
    const cellOf = (text, align) => ({
        text,
        font: { src: isTotal ? "strong" : fontFor(text), size: BODY_SIZE },
        textColor: isHeader ? COLORS.muted : COLORS.ink,
        backgroundColor: isTotal ? COLORS.tint : undefined,
        align: { x: align, y: "center" },
        // With `features`, pdfkit lays out whole lines, which keeps right-to-left words in order.
        textOptions: { features: [] },
    });
    return [
        cellOf(name.replace(/\s+/g, " "), "left"),
        ...figures.map(figure => cellOf(figure, "right")),
    ];
}

/** Rows are `{name, figures, isHeader, isTotal}`. A header is repeated on each page. */
export function writeTable(document, rows, { x, width }) {
    document.table({
        position: { x, y: document.y },
        maxWidth: width,
        headerRows: rows.filter(row => row.isHeader).length,
        columnStyles: ["*", ...figureWidths(document, rows)],
        defaultStyle: {
            border: [0, 0, 0.5, 0],
            borderColor: COLORS.divider,
            padding: CELL_PADDING,
        },
        data: rows.map(cellsOf),
    });
}
