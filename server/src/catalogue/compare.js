// What makes two listings different products, however many words they share.
import { measureOf } from "./amounts.js";
import { otherAgeOf } from "./children.js";
import { CONSOLE } from "./gameSystems.js";
import { isLensOf, mayBeAperture } from "./lenses.js";
import { listedBrand, listedKind } from "./lexicon.js";
import { readProduct } from "./listing.js";
import { termsOnlyIn } from "./sharedTerms.js";
import { stemOf } from "./tokens.js";
import { EMPTY_VOCABULARY } from "./vocabulary.js";

// Sellers lead with what identifies a thing. Past this many terms come details, such as a laptop's memory.
const LEADING_TERMS = 6;
// A part that is named later than this, as a charger after a laptop's details, only comes with the thing.
export const PART_REACH = 9;
// The first terms of a title say whose or what it is.
const OPENING_TERMS = 2;
// Sellers round: 15.6 inches are 15, and 512 GB are 500.
const SAME_MEASURE = 1.15;
// A set of six prices a set of four, but not a pair.
const SAME_QUANTITY = 1.5;

const isLeading = (term, { terms }) => terms.indexOf(term) < LEADING_TERMS;
export const leadingOf = (product, terms) =>
    terms.filter(term => isLeading(term, product));

/** A title as short as a user types it has no details: every term of it counts. */
export const isTerse = ({ terms }) => terms.length <= LEADING_TERMS;

const ratioOf = (a, b) => Math.max(a / b, b / a);
export const isLot = ({ quantity, forms }) =>
    quantity > 1 || forms.includes("lot");

/**
 * @typedef {object} Comparison
 * @property {string[]} lacking The wanted terms that the other listing doesn't say.
 * @property {string[]} added The other listing's terms that the wanted one doesn't say.
 * @property {Set<string>} implied The terms that go without saying beside those that both have.
 * @property {string[]} differences The terms that make it another product. Empty if none does.
 */

/** Compares two Products. @returns {Comparison} */
export function compareProducts(wanted, other, vocabulary) {
    const lacking = termsOnlyIn(wanted, other);
    const added = termsOnlyIn(other, wanted);
    const shared = wanted.terms.filter(term => !lacking.includes(term));
    const implied = new Set(shared.flatMap(vocabulary.impliedBy));

    const unlessImplied = [
        ...essentialsOf(wanted).filter(term => lacking.includes(term)),
        ...formsOnlyIn(wanted, other),
        ...formsOnlyIn(other, wanted),
        ...otherLinesOf(wanted, { lacking, added, implied }),
    ];
    const differences = [
        ...marksOf(other, added),
        ...marksOf(wanted, lacking),
        ...unlessImplied.filter(term => !implied.has(term)),
        ...conflictsOf(wanted, other, lacking, added),
        ...replacedBrandsOf(wanted, other, implied),
        ...otherSubjectOf(wanted, other, added),
        ...otherModelOf(wanted, other, added),
        ...mereDetailOf(wanted, other, implied),
    ];
    return { lacking, added, implied, differences: [...new Set(differences)] };
}

/** Whether one title only rewords the other, or adds words that describe the same product. */
export function isSameProduct(firstTitle, secondTitle) {
    const [shorter, longer] = [firstTitle, secondTitle]
        .map(readProduct)
        .sort((a, b) => a.terms.length - b.terms.length);
    const comparison = compareProducts(shorter, longer, EMPTY_VOCABULARY);
    return saysAll(comparison) && comparison.differences.length === 0;
}

export function partsOf({ parts, terms }) {
    return parts.filter(part => terms.indexOf(part) < PART_REACH);
}

/** Whether the other listing has or implies every wanted term. */
export function saysAll({ lacking, implied }) {
    return lacking.every(term => implied.has(term));
}

/** Among a product's `own` terms, those that no seller of it would leave out. */
function marksOf(product, own) {
    const { models, variants, editions } = product;
    const isOwn = term => own.includes(term);
    const isDetail = term =>
        models.indexOf(term) > 0 && !isLeading(term, product);
    return [
        ...editions,
        ...collaboratorsOf(product, own),
        ...variants.filter(
            variant => !isOwn(stemOf(variant)) && !isDetail(stemOf(variant)),
        ),
        ...partsOf(product),
    ].filter(isOwn);
}

/** A product line that stands in place of a wanted word: a "Nike Air Jordan Mid" is no "Nike Court Mid". */
function otherLinesOf({ models }, comparison) {
    const { lacking, added } = comparison;
    // A shared model number says which product it is, whatever line a seller adds.
    const sharesModel = models.length > 0 && !lacking.includes(models[0]);
    if (sharesModel || saysAll(comparison)) return [];

    return added.filter(term => listedBrand(term)?.maker);
}

/** The store may teach that a skillet is usually a Lodge, but one that names another brand is not. */
function replacedBrandsOf({ brands }, other, implied) {
    const isAnother = brand => !brands.includes(brand) && !implied.has(brand);
    return other.brands.length > 0 && other.brands.every(isAnother)
        ? brands
        : [];
}

/** Lots are compared by their quantities. */
export function formsOnlyIn({ forms }, other) {
    return forms.filter(form => form !== "lot" && !other.forms.includes(form));
}

/** A known collaborator, or any second fashion label. */
function collaboratorsOf({ brands }, own) {
    const labels = brands.filter(brand => listedBrand(brand).isFashion);
    const sharesLabel = labels.some(label => !own.includes(label));
    return [
        ...brands.filter(brand => listedBrand(brand).isCollaborator),
        ...(sharesLabel ? labels : []),
    ];
}

/** The wanted terms that another listing of the product must have. */
function essentialsOf(product) {
    const { terms, brands, names, models, kind, kinds, years, byline } =
        product;
    const knownBy = listedKind(kind)?.knownBy;
    const kindAt = terms.indexOf(kind);
    const beforeKind = kindAt > 0 ? terms.slice(0, kindAt) : terms;

    // A film or a book needs its whole name.
    const name =
        knownBy === "title"
            ? beforeKind.filter(
                  term => ![...kinds, ...years, ...byline].includes(term),
              )
            : names.filter(term => terms.indexOf(term) < OPENING_TERMS);
    // A short number after "ring" or "skillet" is its size.
    const model = models.find(
        term =>
            knownBy !== "brand" ||
            beforeKind.includes(term) ||
            !/^\d\d?(\.5)?$/.test(term),
    );
    const numbers = models.filter(
        term => term === model || mayBeAperture(term),
    );
    return leadingOf(product, [...brands, ...name, ...numbers]);
}

/** What both listings state, and state differently. */
function conflictsOf(wanted, other, lacking, added) {
    const conflicts = [];
    if (areOtherKinds(wanted, other) || isLensOf(wanted, other))
        conflicts.push(other.kind);
    if (areOtherQuantities(wanted, other)) conflicts.push("lot");
    const age = otherAgeOf(wanted, other, [...lacking, ...added]);
    if (age) conflicts.push(age);
    if (
        wanted.years.length > 0 &&
        wanted.years.every(year => lacking.includes(year))
    )
        conflicts.push(...other.years.slice(0, 1));

    const unmet = leadingOf(wanted, measuresOnlyIn(wanted, other)).map(
        term => measureOf(term).unit,
    );
    if (unmet.length > 0)
        conflicts.push(
            ...measuresOnlyIn(other, wanted).filter(term =>
                unmet.includes(measureOf(term).unit),
            ),
        );
    return conflicts;
}

export function areOtherKinds(wanted, other) {
    // A title that may be a game's must not be priced from the consoles that came with that game.
    if (!wanted.kind) return other.kind === CONSOLE;
    if (!other.kind) return false;
    return (
        !other.kinds.includes(wanted.kind) || !wanted.kinds.includes(other.kind)
    );
}

function areOtherQuantities(wanted, other) {
    const areCounted = wanted.quantity > 1 && other.quantity > 1;
    return areCounted
        ? ratioOf(wanted.quantity, other.quantity) > SAME_QUANTITY
        : isLot(wanted) !== isLot(other);
}

function measuresOnlyIn(product, other) {
    const theirs = other.measures.map(measureOf);
    return product.measures.filter(term => {
        const { value, unit } = measureOf(term);
        return !theirs.some(
            their =>
                their.unit === unit &&
                ratioOf(their.value, value) < SAME_MEASURE,
        );
    });
}

/** "Cage for Nikon FM2" only mentions the camera, as a laptop's listing mentions its graphics card. */
function otherSubjectOf(wanted, other, added) {
    const subject = other.terms.filter(term => !other.madeFor.includes(term));
    const opening = subject.slice(0, LEADING_TERMS - 1);
    return opening.every(term => added.includes(term))
        ? opening.slice(0, 1)
        : [];
}

/** Sellers end on a model's neighbours to be found by them: a "Nikon D3100, like D3200" is a D3100. */
function otherModelOf({ models: [model] }, { models }, added) {
    const [their] = models;
    const isMentioned = models.includes(model) && added.includes(their);
    if (!isMentioned || model.length !== their.length) return [];

    const unlike = [...model].filter((sign, at) => sign !== their[at]);
    return model.length > 2 && unlike.length === 1 ? [their] : [];
}

/** A "Ryzen 5" or a "ThinkPad stylus" is no laptop that has one in its specification. */
function mereDetailOf(wanted, other, implied) {
    const isSpecification = other.measures.length > 1;
    if (!isSpecification || !isTerse(wanted) || wanted.kind) return [];

    const last = wanted.terms.at(-1);
    const endsLate =
        wanted.names.includes(last) && other.terms.indexOf(last) >= PART_REACH;
    return endsLate || followsOtherModel(wanted, other, implied) ? [last] : [];
}

/** A model number that comes first is another thing's, unless the brand is the wanted one: "Apple A1566 iPad". */
function followsOtherModel(wanted, { terms, brands, models }, implied) {
    const isWanted = term => wanted.terms.includes(term);
    if (models.length === 0 || isWanted(brands[0]) || implied.has(brands[0]))
        return false;

    return terms.findIndex(isWanted) > terms.indexOf(models[0]);
}
