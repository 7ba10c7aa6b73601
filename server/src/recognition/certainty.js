// When the evidence is enough to name a product. Each rule gives a lead or null.
// The likenesses were measured with SigLIP base: see `npm run bench:photos`.

const CLEAR_FIT = 0.5;
const MIN_FIT = 0.15;
const FIT_LEAD = 0.1;
const AGREEMENT_WEIGHT = 0.1;
const SURE_PICTURE = 0.84;
const PICTURE_LEAD = 0.02;
const MIN_PICTURE = 0.6;
const MAX_CANDIDATES = 3;

const pictureScore = lead => lead.likeness + AGREEMENT_WEIGHT * lead.agreement;

export function clearByPicture(leads) {
    return clearWinner(leads, pictureScore, SURE_PICTURE, PICTURE_LEAD);
}

export function clearByPrint(leads) {
    const winner = clearWinner(leads, lead => lead.fit, CLEAR_FIT, FIT_LEAD);
    return winner?.hasUnreadNumber ? null : winner;
}

export function shortlist(leads) {
    const promise = lead =>
        Math.max(lead.fit - MIN_FIT, 2 * (pictureScore(lead) - MIN_PICTURE));
    return leads
        .filter(lead => promise(lead) > 0)
        .sort((a, b) => promise(b) - promise(a))
        .slice(0, MAX_CANDIDATES);
}

/** The best lead, if it scores `floor` and is `margin` ahead of every other product. */
function clearWinner(leads, scoreOf, floor, margin) {
    const [best, ...others] = leads.toSorted((a, b) => scoreOf(b) - scoreOf(a));
    if (!best || scoreOf(best) < floor) return null;
    const rival = others.find(other => !areOneProduct(best, other));
    return rival && scoreOf(best) - scoreOf(rival) < margin ? null : best;
}

// Sellers list one product under many titles, some fuller than others.
function areOneProduct(a, b) {
    const holds = (fuller, shorter) =>
        shorter.words.every(word => fuller.words.includes(word));
    return holds(a, b) || holds(b, a);
}
