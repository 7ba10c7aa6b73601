// Listings that share a name but are not even similar sales.
import {
    PART_REACH,
    areOtherKinds,
    formsOnlyIn,
    isLot,
    isTerse,
    partsOf,
} from "./compare.js";
import { CONSOLE, GAME } from "./gameSystems.js";
import { isComponent, listedBrand, listedKind } from "./lexicon.js";
import { termsOnlyIn } from "./sharedTerms.js";

// A component that is sold by itself is named within this many terms of what it belongs to.
const COMPONENT_REACH = 2;

/** Whether a price says nothing of another: a game's of its console's, or a whole thing's of its part's or its copy's. */
export function areUnrelated(wanted, other) {
    return (
        (wanted.kind === CONSOLE && other.kind === GAME) ||
        (wanted.kind === GAME && !resemblesGame(wanted, other)) ||
        // A wordy title often names a part only to describe the whole: "chef knife, 8 inch blade".
        (isTerse(wanted) && arePartAndWhole(wanted, other)) ||
        formsOnlyIn(wanted, other).some(
            form => form === "copy" || form === "empty",
        ) ||
        formsOnlyIn(other, wanted).includes("empty")
    );
}

/** A system's name is on consoles, bundles and accessories too, so sharing only that is nothing. */
function resemblesGame(game, other) {
    const lacking = termsOnlyIn(game, other);
    const sharesName =
        game.names.length === 0 ||
        game.names.some(name => !lacking.includes(name));
    const isBundle = isLot(other) && !isLot(game);
    // A listing of no known kind may be of anything that came with the game.
    const isGame = other.kind
        ? other.kind === GAME
        : isTerse(other) ||
          other.brands.some(brand => listedBrand(brand).isGameSystem);
    return isGame && sharesName && !isBundle;
}

function arePartAndWhole(wanted, other) {
    // A device's name is also on other things: a laptop's on its keyboard and its bag.
    const isDevice = listedKind(other.kind)?.knownBy === "model";
    const isOtherKind = areOtherKinds(wanted, other);
    const isBundle = isLot(other) && !isLot(wanted);
    return (
        isPartOf(wanted, other) ||
        isPartOf(other, wanted) ||
        isComponentOf(wanted, other) ||
        (isDevice && Boolean(wanted.kind) && isOtherKind) ||
        (partsOf(wanted).length > 0 && (isOtherKind || isBundle))
    );
}

function isPartOf(product, whole) {
    const parts = partsOf(product);
    const named = whole.terms.slice(0, PART_REACH);
    return parts.length > 0 && !parts.some(part => named.includes(part));
}

/** A "T480 screen" is no "T480 i7 16GB touch screen", which names it only among its details. */
function isComponentOf({ terms }, whole) {
    const [owner, component] = terms.slice(-2);
    if (!isComponent(component)) return false;

    const at = whole.terms.indexOf(component);
    return at < 0 || at - whole.terms.indexOf(owner) > COMPONENT_REACH;
}
