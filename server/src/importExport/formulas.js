// A spreadsheet runs a cell that starts with one of these signs, unless an apostrophe comes first.
// Text that already has such apostrophes gets one more, so that reading it back is exact.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

export function guardFormula(text) {
    return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardFormula(text) {
    return text?.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}
