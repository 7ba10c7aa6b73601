export const KEY_DIGITS = 14;
// GS1 leaves the EANs that start with 02, 04 or 2 to each shop's own use.
const SHOP_PREFIX = /^0(02|04|2)/;

/** The form in which a barcode is stored and compared. A UPC and its EAN differ only in leading zeros. */
export function barcodeKey(barcode) {
    if (!barcode) return null;
    return barcode.replace(/^\d+/, digits => digits.padStart(KEY_DIGITS, "0"));
}

export const isSameBarcode = (a, b) =>
    Boolean(a) && barcodeKey(a) === barcodeKey(b);

/** Whether a shop printed the barcode for its own till, so that it means nothing elsewhere. */
export const isShopBarcode = barcode => SHOP_PREFIX.test(barcodeKey(barcode));

export const isIsbn = barcode => /^97[89]\d{10}$/.test(barcode);

export function withCheckDigit(digits) {
    const sum = [...digits]
        .reverse()
        .reduce((total, digit, at) => total + digit * (at % 2 ? 1 : 3), 0);
    return digits + ((10 - (sum % 10)) % 10);
}

export const hasCheckDigit = digits =>
    withCheckDigit(digits.slice(0, -1)) === digits;

/** The twelve digits that the eight of a UPC-E stand for. Its seventh says where the zeros go. */
export function expandUpcE(digits) {
    const [system, a, b, c, d, e, last, check] = digits;
    if (last <= "2") return `${system}${a}${b}${last}0000${c}${d}${e}${check}`;
    if (last === "3") return `${system}${a}${b}${c}00000${d}${e}${check}`;
    if (last === "4") return `${system}${a}${b}${c}${d}00000${e}${check}`;
    return `${system}${a}${b}${c}${d}${e}0000${last}${check}`;
}

/** Leaves out a shop's sticker beside a maker's barcode. */
export function withoutStickers(barcodes) {
    const makers = barcodes.filter(barcode => !isShopBarcode(barcode));
    return makers.length > 0 ? makers : barcodes;
}
