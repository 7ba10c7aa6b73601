/** Reading a CSV answer as text can drop the byte-order mark that Excel needs. */
export const withByteOrderMark = csv => csv.replace(/^\ufeff?/, "\ufeff");
