/** Lower case without accents, so that "cafe" finds "Café". */
export function foldText(text) {
    // On a phone, normalize() is a slow call into native code, and plain text needs none.
    if (/^[ -~]*$/.test(text)) return text.toLowerCase();
    return text
        .normalize("NFKD")
        .replace(/[\u0300-\u036f]/g, "")
        .toLowerCase();
}

/** "1 sale", "1,200 sales". */
export function countText(count, noun, plural = `${noun}s`) {
    return `${count.toLocaleString("en-US")} ${count === 1 ? noun : plural}`;
}
