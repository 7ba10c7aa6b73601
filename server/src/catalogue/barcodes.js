import {
    hasCheckDigit,
    isIsbn,
    KEY_DIGITS,
    withCheckDigit,
} from "@tagworth/rules/barcodes";

export { barcodeKey, isIsbn, isShopBarcode } from "@tagworth/rules/barcodes";

/**
 * @typedef {string} Barcode A UPC's or an EAN's digits. An ISBN is given as its EAN. The issues of
 * a comic or a magazine share those digits, so their add-on follows: "799999123455+00711".
 */

const ISBN_LABEL = /[i1l]sbn(?:-?1[03]\b)?[ :]*/i;
const SPACED_ADD_ON = /^(\d{11,13})[\s+-]+(\d{2}|\d{5})$/;

/** The Barcode in a cell of a sales file, or null if the text is none. */
export function parseBarcode(text) {
    const [, main, addOn] = text.match(SPACED_ADD_ON) ?? [];
    if (addOn) return withAddOn(main, addOn);

    const digits = text.replace(ISBN_LABEL, "").replace(/[\s+-]/g, "");
    if (isIsbn10(digits)) return isbn13Of(digits);
    if (!/^\d{6,}$/.test(digits)) return null;
    // A spreadsheet drops leading zeros, so a code can be shorter than it was printed.
    if (digits.length < KEY_DIGITS) return digits;
    if (digits.length > KEY_DIGITS) return splitAddOn(digits);
    return hasCheckDigit(digits) ? digits : (splitAddOn(digits) ?? digits);
}

/** The ISBN that a line of text spells out, as a Barcode, or null. */
export function isbnIn(text) {
    const [, afterLabel] = text.split(ISBN_LABEL);
    const digits = (afterLabel ?? text).replace(/[\s-]/g, "");

    const [long] = digits.match(/97[89]\d{10}/) ?? [];
    if (long) return hasCheckDigit(long) ? long : null;

    // One phone number in eleven passes the check, so ten digits must be labelled or grouped as an ISBN.
    const isMarked = afterLabel || /^\d+-\d+-\d+-[\dx]$/i.test(text.trim());
    const [short] = digits.match(/^\d{9}[\dx]/i) ?? [];
    return isMarked && short && isIsbn10(short) ? isbn13Of(short) : null;
}

/** The Barcodes that a line of text could be the digits under. Only a match in the store confirms one. */
export function barcodesPrintedAs(text) {
    const digits = text.replace(/[\s-]/g, "");
    if (/^(\d{8}|\d{12,13})$/.test(digits)) return [digits];
    if (!/^\d{10}$/.test(digits)) return [];

    // A UPC's first and last digits are small and set apart, so OCR misses them.
    const upcs = [..."0123456789"].map(first => withCheckDigit(first + digits));
    return isIsbn10(digits) ? [isbn13Of(digits), ...upcs] : upcs;
}

/** A book's add-on is only its price, which changes from one printing to the next. */
export function withAddOn(digits, addOn) {
    return addOn && !isIsbn(digits) ? `${digits}+${addOn}` : digits;
}

export const withoutAddOn = barcode => barcode.split("+")[0];

/** The issue that an add-on stands for, or null. A comic's goes on to give its cover and printing. */
export function issueNumberOf(barcode) {
    const [, addOn] = barcode.split("+");
    return addOn ? Number(addOn.slice(0, 3)) : null;
}

function splitAddOn(digits) {
    const [, main, addOn] =
        digits.match(/^(\d{11,13})(\d{5})$/) ??
        digits.match(/^(\d{12,13})(\d{2})$/) ??
        [];
    return main && hasCheckDigit(main) ? withAddOn(main, addOn) : null;
}

/** Allows for up to two leading zeros that a spreadsheet dropped. */
function isIsbn10(digits) {
    if (!/^(\d{9}|[1-9]\d{6,7})[\dx]$/i.test(digits)) return false;
    const isEan8 = digits.length === 8 && hasCheckDigit(digits);
    const sum = [...digits.toUpperCase()]
        .reverse()
        .map(digit => (digit === "X" ? 10 : Number(digit)))
        .reduce((total, value, at) => total + value * (at + 1), 0);
    return sum % 11 === 0 && !isEan8;
}

const isbn13Of = isbn10 =>
    withCheckDigit(`978${isbn10.padStart(10, "0").slice(0, 9)}`);
