// What sets a listing apart from the product that it names, in any category.
import { foldText } from "@tagworth/rules/text";

const anyOf = (phrases, flags) =>
    new RegExp(`\\b(?:${phrases.split(/,\s+/).join("|")})(?![a-z])`, flags);

const BROKEN =
    anyOf(`for parts, parts only, (for|or|needs) repair, not working, (doesn.?t|does not) work,
    broken(?! (in|twill)), faulty, defective, spares, damaged(?! box), cracked, as[ -]is, untested`);
const EMPTY =
    anyOf(`(box|case|manual|photo|picture|cover|sleeve) only, empty (box|case|bottle),
    no (game|console|coin)`);
const LOT = anyOf("lots?, joblot, bundle, bulk, assorted");
const GRADED = anyOf("graded, psa, bgs, sgc, cgc, pcgs, ngc, anacs, icg, wata");
const PICK_ONE = anyOf("(you|u) (pick|choose), (pick|choose) your");
const THIRD_PARTY = anyOf(
    "compatible, fits, replacement, replica, reproduction",
);
const ACCESSORY =
    anyOf(`case, cover, charger, strap, cap, manual(?! focus), battery, cable(?! knit), adapter,
    controller, lid, skin, sticker, poster`);
const GENERATION = anyOf("ii, iii, iv, pro, max, plus, mini, lite", "g");

// "Camera with strap" is a camera, and "camera strap" is not.
const EXTRAS = /(\b(with|w|and|in|no|extra|bonus|incl\w*)\b|[+&,]).*/;
// "set of 4", "12 pcs", "(3) …" and "3x".
const QUANTITY =
    /\b(?:lot|set|pack|box|bundle|case) of (\d+)|\b(\d{1,3})[ -]?(?:pcs?|pieces?|pack|pk|pairs?|ct)\b|^\(?(\d{1,2})(?:x\b|\))|\b([2-9])x\b(?! ?\d)/;
const WEIGHT = /\b(\d+(?:\.\d+)?)[ +-]*(lb|pound|kg|gram)s?\b/;
const GRAMS = { lb: 454, pound: 454, kg: 1000, gram: 1 };

export function traitsOf(title, condition) {
    const text = foldText(title);
    const quantity = Number(QUANTITY.exec(text)?.slice(1).join("")) || null;
    const [, weight, unit] = WEIGHT.exec(text) ?? [];
    return {
        quantity,
        grams: weight ? weight * GRAMS[unit] : null,
        isBroken:
            BROKEN.test(text) || BROKEN.test(condition?.toLowerCase() ?? ""),
        isEmpty: EMPTY.test(text),
        isLot: quantity > 1 || LOT.test(text),
        isGraded: GRADED.test(text),
        isPickOne: PICK_ONE.test(text),
        isThirdParty: THIRD_PARTY.test(text),
        isAccessory: ACCESSORY.test(text.replace(EXTRAS, "")),
        generation: [...new Set(text.replace(/\d/g, " ").match(GENERATION))]
            .sort()
            .join(),
    };
}

/** A broken item or an empty box says nothing of what a whole one is worth, nor the reverse. */
export function areIncomparable(a, b) {
    return a.isBroken !== b.isBroken || a.isEmpty !== b.isEmpty;
}

/** The smaller amount as a share of the larger, by count and by weight. 1 unless both state one. */
export function amountRatioOf(a, b) {
    const ratio = (x, y) => (x && y ? Math.min(x / y, y / x) : 1);
    return ratio(a.quantity, b.quantity) * ratio(a.grams, b.grams);
}

/** For each of the other traits, whether it differs. */
export function differencesOf(a, b) {
    return [
        a.isLot !== b.isLot,
        a.isGraded !== b.isGraded,
        a.isPickOne !== b.isPickOne,
        a.isThirdParty !== b.isThirdParty,
        a.isAccessory !== b.isAccessory,
        a.generation !== b.generation,
    ];
}
