// The answer when no stored product is certain: as specific a name as the evidence allows.
import { MAX_TITLE_LENGTH } from "@tagworth/rules/scans";
import { listedBrand, termOf } from "../../catalogue/lexicon.js";
import {
    isShopBarcode,
    issueNumberOf,
    withoutAddOn,
} from "../../catalogue/barcodes.js";
import { agreedProduct, isNamed } from "../candidates/products.js";
import { isCoverKind } from "../evidence/kind.js";
import { mainLines } from "../evidence/ocrText.js";
import { isBrandLabel, linesOf } from "../evidence/views.js";
import { decideByPicture } from "./byPicture.js";
import { isStrong } from "./byText.js";

const MAX_CHOICES = 4;
// OCR is this sure of few lines that it misreads.
const CLEARLY_READ = 0.9;
const ISSUE_NUMBER = /#\d+/;
const NEXT_PHOTOS = { brand: "label", model: "model", title: "barcode" };

/**
 * @param {object} evidence
 * @param {Candidate[]} evidence.sharing The products that share the item's barcode.
 * @param {ScoredCandidate[]} evidence.likely Those that its text may name.
 * @param {?{brand: string, model: ?string}} evidence.maker
 * @returns {Partial<Recognition>}
 */
export function bestNameOf(evidence) {
    const { views, appearance, sharing, likely, lookAlikes, maker } = evidence;
    const { kind } = appearance;
    const branded = brandedName(evidence);
    const read = suggestionOf(evidence);
    const isPricedByBrand =
        branded && kind && (kind.knownBy === "brand" || maker.model);
    if (isPricedByBrand && sharing.length === 0)
        return { title: branded, isCertain: true, suggestedTitle: read };

    const pictured = decideByPicture(lookAlikes, views, appearance);
    const title = uncertainName(evidence, branded, pictured.product);
    const choices =
        sharing.length > 0 ? sharing : [...likely, ...pictured.choices];
    const names = new Set(choices.map(({ name }) => name));
    return {
        title,
        candidates: [...names].slice(0, MAX_CHOICES),
        suggestedTitle: read ?? (kind && !title ? kind.name : null),
        nextPhoto: nextPhotoOf(evidence),
    };
}

/** The name from the strongest evidence that gives one, or null. */
function uncertainName(evidence, branded, pictured) {
    const { appearance, sharing, likely, lookAlikes, maker } = evidence;
    const { kind } = appearance;
    // A label alone doesn't say which of its maker's products it is on.
    if (branded && !kind && sharing.length === 0) return branded;

    const common = commonNameOf(
        sharing.length > 0 ? sharing : likely.filter(isStrong),
    );
    if (common) return common;
    if (pictured && (!kind || isOfBrand(pictured, maker)))
        return picturedName(pictured, kind);
    if (branded) return branded;
    return kind && lookAlikes.length > 0 ? capitalised(kind.name) : null;
}

/** "Pendleton wool shirt" or "Nikon FM2 film camera", or null. */
function brandedName({ maker, views, appearance: { kind } }) {
    // A publisher's name says nothing of a book, and "Apple" on an unknown thing may be its flavour.
    const needsModel = kind ? isCoverKind(kind) : !views.some(mayBeLabel);
    if (!maker || (needsModel && !maker.model)) return null;

    const noun = kind?.knownBy === "title" ? null : kind?.name;
    return [maker.brand, maker.model, noun].filter(Boolean).join(" ");
}

// Without the image model, a view has no subject.
const mayBeLabel = ({ subject }) => subject !== "item" && subject !== "nothing";
const isUnknown = ({ subject }) => subject === "nothing";

/** Look-alikes may agree only on a brand, and "Xbox" by itself would name a controller as a console. */
function picturedName(product, kind) {
    const isOnlyBrand =
        !product.kind && product.tokens.every(({ role }) => role === "brand");
    return isOnlyBrand && kind ? `${product.name} ${kind.name}` : product.name;
}

/** What several products have in common. Each has the same say, however often it sold. */
function commonNameOf(products) {
    if (products.length === 0) return null;
    const listings = products.flatMap(product =>
        product.listings.map(listing => ({
            ...listing,
            weight: listing.weight / product.weight,
        })),
    );
    const common = agreedProduct(listings);
    return isNamed(common) ? common.name : null;
}

/** Whether nothing that was read speaks against the product. An iPhone is of the brand Apple. */
function isOfBrand(product, maker) {
    if (!maker) return true;
    return product.terms.some(
        term =>
            termOf(maker.brand).includes(term) ||
            listedBrand(term)?.maker === maker.brand,
    );
}

/** What was read, as a title to search for. A maker's barcode is the best, and a shop's own the worst. */
function suggestionOf({ barcode, sharing, views, appearance }) {
    // An issue that the store lacks is named after one that it has.
    const issue = barcode && issueNumberOf(barcode);
    const other = sharing.find(({ name }) => ISSUE_NUMBER.test(name));
    if (issue && other) return other.name.replace(ISSUE_NUMBER, `#${issue}`);

    const unsold =
        barcode && sharing.length === 0 ? withoutAddOn(barcode) : null;
    if (unsold && !isShopBarcode(unsold)) return unsold;

    const [longest] = views
        .filter(
            view => appearance.isCover || isBrandLabel(view) || isUnknown(view),
        )
        .map(view => clearTextOf(view, views))
        .sort((a, b) => b.length - a.length);
    return longest?.slice(0, MAX_TITLE_LENGTH) || unsold;
}

/** A view's main lines that OCR is sure of, or read the same in another view. */
function clearTextOf(view, views) {
    const others = linesOf(views.filter(other => other !== view));
    const isClear = ({ confidence, letters }) =>
        confidence >= CLEARLY_READ ||
        others.some(other => other.letters === letters);
    return mainLines(view.lines)
        .filter(isClear)
        .sort((a, b) => a.down - b.down)
        .map(line => line.text.trim())
        .join(" ");
}

function nextPhotoOf({ barcode, sharing, appearance: { kind } }) {
    if (!kind) return "item";
    const hasBarcode = barcode || sharing.length > 0;
    return hasBarcode && kind.knownBy === "title"
        ? "cover"
        : NEXT_PHOTOS[kind.knownBy];
}

const capitalised = text => text[0].toUpperCase() + text.slice(1);
