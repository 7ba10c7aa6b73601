// What sets a listing apart from the product that it names, in any category.
import { foldText } from "@tagworth/rules/text";
import { wordsOf } from "./words.js";

const anyOf = (phrases, flags) =>
    new RegExp(`\\b(?:${phrases.split(/,\s+/).join("|")})(?![a-z])`, flags);

const BROKEN =
    anyOf(`for parts, parts only, (for|or|needs) repair, not working, (doesn.?t|does not) work,
    broken(?! (in|twill)), faulty, defective, spares, damaged(?! box), cracked, as[ -]is, untested,
    (icloud|activation) lock(ed)?`);
const EMPTY =
    anyOf(`(box|case|manual|instructions|photo|picture|cover|sleeve) only, empty (box|case|bottle),
    no (game|console|coin)`);
const LOT = anyOf("lots?, joblot, bundle, bulk, assorted");
const GRADED = anyOf("graded, psa, bgs, sgc, cgc, pcgs, ngc, anacs, icg, wata");
const PICK_ONE = anyOf("(you|u) (pick|choose), (pick|choose) your");
const THIRD_PARTY = anyOf(
    "compatible, fits, replacement, replica, reproduction",
);
const ACCESSORY =
    anyOf(`case, cover, charger, strap, cap, manual(?! focus), battery(?! (health|life)), cable(?! knit), adapter,
    controller, lid, skin, sticker, poster, attachment, filter, protector, power cord, dock, booklet,
    expansion, ear ?(pads|tips)`);
const GENERATION = anyOf(
    "ii, iii, iv, pro, max, plus, mini, lite, ultra, oled, ti",
    "g",
);

// "Camera with strap" is a camera, and "camera strap" is not.
const EXTRAS = /(\b(with|w|and|in|no|extra|bonus|complete|incl\w*)\b|[+&,]).*/;
// "set of 4", "12 pcs", "(3) …" and "3x".
const QUANTITY =
    /\b(?:lot|set|pack|box|bundle|case) of (\d+)|\b(\d{1,3})[ -]?(?:pcs?|pieces?|pack|pk|pairs?|ct)\b|^\(?(\d{1,2})(?:x\b|\))|\b([2-9])x\b(?! ?\d)/;
const WEIGHT = /\b(\d+(?:\.\d+)?)[ +-]*(lb|pound|kg|gram)s?\b/;
const GRAMS = { lb: 454, pound: 454, kg: 1000, gram: 1 };
const CAPACITY = /\b\d+(?:\.\d+)?(?=[ -]?(?:gb|tb|ml|oz|qt|quart)s?\b)/g;
// A letter right after the title's first number: "A7R", "iPhone 6s".
const MODEL_LETTER = /^\D*(?<stem>\d+)(?<suffix>[a-z])\b/;
// A lone digit after the first few words, unless it counts or measures: "Shrek 2", but not "Set of 2" or "Pot 6 qt".
const SEQUEL =
    /^(?:[a-z]+ ){0,3}(?<stem>[a-z]{3,}) (?<suffix>[2-9])(?![^ :,]| (?:in|inch|qt|quart|oz|gb|player|disc)s?\b)/;

export function traitsOf(title, condition, words = wordsOf(title)) {
    const text = foldText(title);
    const quantity = Number(QUANTITY.exec(text)?.slice(1).join("")) || null;
    const [, weight, unit] = WEIGHT.exec(text) ?? [];
    return {
        quantity,
        grams: weight ? weight * GRAMS[unit] : null,
        capacities: text.match(CAPACITY) ?? [],
        suffixes: [MODEL_LETTER, SEQUEL].flatMap(
            pattern => pattern.exec(text)?.groups ?? [],
        ),
        isBroken:
            BROKEN.test(text) || BROKEN.test(condition?.toLowerCase() ?? ""),
        isEmpty: EMPTY.test(text),
        isLot: quantity > 1 || LOT.test(text),
        isGraded: GRADED.test(text),
        isPickOne: PICK_ONE.test(text),
        isThirdParty: THIRD_PARTY.test(text),
        isAccessory: ACCESSORY.test(text.replace(EXTRAS, "")),
        generation: [...new Set(words.join(" ").match(GENERATION))]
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
        areOtherCapacities(a.capacities, b.capacities),
    ];
}

function areOtherCapacities(a, b) {
    return (
        a.length > 0 && b.length > 0 && !a.some(amount => b.includes(amount))
    );
}
