const PLURAL_OR_UNCOUNTED = /([^s]s|ware)$/;
const VOWEL_SOUND = /^([aeio]|um|MP3)/;

/** "Looks like a dress", "Looks like an armchair", "Looks like jeans". */
export function kindText(kind) {
    if (PLURAL_OR_UNCOUNTED.test(kind) && !kind.endsWith("lens"))
        return `Looks like ${kind}`;
    return `Looks like ${VOWEL_SOUND.test(kind) ? "an" : "a"} ${kind}`;
}
