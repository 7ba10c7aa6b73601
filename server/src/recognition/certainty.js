// When the evidence is enough to name a product. Each rule gives a lead or null.
// The likenesses are SigLIP base's, and `npm run bench:photos` measures a change to any of them.
import { differInFormat } from "./formats.js";

// Two flavours' packs, or plain garments by different makers, can be nearly this alike.
const SAME_PICTURE = { floor: 0.98, margin: 0.02 };
// Covers in one series can share all but a few words.
const SAME_ARTWORK = { floor: 0.89, margin: 0.02 };
// Titles that merely share some words with the print seldom reach this.
const SAME_TITLE = { floor: 0.4, margin: 0.1 };
// A cover's likeness to its own title is 0.13 or more, and to a similar title about 0.1.
const SAME_COVER = { floor: 0.16, margin: 0.03 };
// A pack's other flavours look as like it as its own picture does, so this is enough only for a guess.
const LIKELY_PACK = { floor: 0.7, margin: 0 };
// A close-up seldom overturns a lead this large.
const FAVOURITE_PACK = { ...LIKELY_PACK, margin: 0.015 };

// Artwork with none of the same print is another product in the same style.
const MIN_AGREEMENT = 0.3;
// Off a cover, one unread word can be another flavour, colour or model.
const MIN_READ_ON_THINGS = 0.85;
// The look model reads numbers poorly, so only a picture can stand in for an unread one.
const MIN_SEQUEL_LIKENESS = 0.7;
// Fit and agreement run from 0 to 1, while the likenesses that matter differ by about a tenth.
const PRINT_WEIGHT = 0.1;
// Weaker leads are no better than chance.
const MIN_FIT = 0.15;
const MIN_PICTURE_SCORE = 0.58;
// Picture scores span half the range that fits do.
const PICTURE_WEIGHT = 2;
// A lead this far behind the best is not worth the look model's time.
const MIN_SHARE_OF_BEST = 0.12;
const SHORTLIST = 3;
// A close-up seldom adds more than this to a picture's score or a title's fit.
const CLOSE_UP_GAIN = 0.1;

const pictureScore = lead => lead.likeness + PRINT_WEIGHT * lead.agreement;
const promiseOf = lead =>
    Math.max(0, lead.fit - MIN_FIT) +
    Math.max(0, pictureScore(lead) - MIN_PICTURE_SCORE) * PICTURE_WEIGHT;

export const isReadInFull = lead => lead.read >= MIN_READ_ON_THINGS;
export const isNearlyPrinted = lead =>
    lead.fit >= SAME_TITLE.floor - CLOSE_UP_GAIN;

export function sureByPicture(leads) {
    return clearWinner(leads, lead => lead.likeness, SAME_PICTURE);
}

/** For covers, whose artwork is their own. */
export function sureByArtwork(leads) {
    const winner = clearWinner(leads, pictureScore, SAME_ARTWORK);
    return winner?.agreement >= MIN_AGREEMENT ? winner : null;
}

export function sureByPrint(leads) {
    const winner = clearWinner(leads, lead => lead.fit, SAME_TITLE);
    if (!winner?.isNameRead || winner.isVersionInDoubt) return null;
    // The print may be a neighbour's, if a picture points elsewhere.
    return areOneProduct(winner, shortlist(leads)[0]) ? winner : null;
}

/** For shortlisted leads with a `titleLikeness`: how well the look model finds their title to describe the item. */
export function sureByCover(leads) {
    const winner = clearWinner(leads, coverScore, SAME_COVER);
    return winner?.isVersionInDoubt && winner.likeness < MIN_SEQUEL_LIKENESS
        ? null
        : winner;
}

// The print on a small picture is half misread, so its agreement counts for less here.
const packScore = lead =>
    lead.likeness + PRINT_WEIGHT * (lead.agreement / 2 + lead.fit);

/** The shortlisted lead that is printed on a pack, or else the one whose picture it is most like. */
export function guessPack(leads) {
    const printed = clearWinner(leads, lead => lead.fit, SAME_TITLE);
    if (printed && isReadInFull(printed)) return printed;
    // The print may favour a product that has no picture to compare.
    if (leads[0]?.likeness === 0) return null;
    return clearWinner(leads, packScore, LIKELY_PACK);
}

/** Packs stand among others, whose print can spell out a title that is not this pack's. */
export function looksLikeAnotherPack(named, leads) {
    const pictured = clearWinner(leads, lead => lead.likeness, LIKELY_PACK);
    return Boolean(pictured) && !areOneProduct(named, pictured);
}

/** A lead with a very close picture and the same print. A sister model's box could have both. */
export function guessThing(leads) {
    return clearWinner(leads, pictureScore, SAME_PICTURE);
}

/** Whether a close-up could change the guess at a pack. */
export function isCloseCall(leads) {
    const isNear = lead => packScore(lead) >= LIKELY_PACK.floor - CLOSE_UP_GAIN;
    return leads.some(isNear) && !clearWinner(leads, packScore, FAVOURITE_PACK);
}

export const coverScore = lead =>
    lead.titleLikeness + PRINT_WEIGHT * promiseOf(lead);

/** The few leads worth a closer look, or a question to the user. */
export function shortlist(leads) {
    const ranked = leads
        .filter(lead => promiseOf(lead) > 0)
        .sort((a, b) => promiseOf(b) - promiseOf(a));
    const distinct = [];
    for (const lead of ranked)
        if (!distinct.some(other => areOneProduct(lead, other)))
            distinct.push(lead);
    return distinct
        .slice(0, SHORTLIST)
        .filter(
            lead => promiseOf(lead) >= MIN_SHARE_OF_BEST * promiseOf(ranked[0]),
        );
}

/** The best lead, if it reaches `floor` and is `margin` ahead of every other product. */
function clearWinner(leads, scoreOf, { floor, margin }) {
    const [best, ...others] = leads.toSorted((a, b) => scoreOf(b) - scoreOf(a));
    if (!best || scoreOf(best) < floor) return null;
    const rival = others.find(other => !areOneProduct(best, other));
    return rival && scoreOf(best) - scoreOf(rival) < margin ? null : best;
}

// Sellers list one product under many titles, some fuller than others.
function areOneProduct(...pair) {
    const [shorter, fuller] = pair.sort(
        (a, b) => a.words.length - b.words.length,
    );
    const added = fuller.words.filter(word => !shorter.words.includes(word));
    // The text reader often misses the lone digit that marks a sequel.
    const mayBeSequel = /^\d$/.test(added.join(" ")) && fuller.isVersionInDoubt;
    return (
        shorter.words.every(word => fuller.words.includes(word)) &&
        !mayBeSequel &&
        !differInFormat(shorter.title, fuller.title)
    );
}
