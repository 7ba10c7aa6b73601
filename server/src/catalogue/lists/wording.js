// What sellers write about things of any kind.
import { entries } from "./entries.js";

/** Praise, promises and small words, which say nothing of what is sold. */
export const CHATTER = entries(`
    the, a, an, of, on, by, to, from, at, or, is, it, its, this, my, your, very, all, only, just, will, not, now, get,
    brand, vintage, vtg, vntg, rare, htf, hard to find, oop, nice, great, good, excellent, exc, beautiful, gorgeous,
    stunning, amazing, awesome, cute, lovely, perfect, pristine, immaculate, superb, mint, near mint, clean, cool, wow,
    look, hot, fine, condition, cond, shape, quality, authentic, genuine, original, official, legit, real, tested,
    working, works, works well, fully, functional, guaranteed, guarantee, warranty, receipt, please, see, pics,
    see photos, see pictures, description, desc, details, item, listing, sale, deal, offer, obo, best offer, price, cheap,
    bargain, discount, clearance, msrp, rrp, retail, reserve, no reserve, auction, bid, buy, buy it now, seller, trusted,
    feedback, ebay, us seller, usa seller, uk seller, free, fast, quick, ship, shipping, shipped, shipment, postage,
    dispatch, delivery, delivered, expedited, priority, overnight, insured, tracking, fedex, ups, usps, same day,
    next day, next day air, 1 day, 2 day, one day, two day, today, tomorrow, arrival, upon, hours, hrs,
    asap, immediately, immediate, ready,
    in hand, on hand, in stock, available, sold out, pickup, pick up, local, confirmed, confirmation, order,
    preorder / pre-order, presale / pre-sale, launch day, release day, gift, smoke free, smoke free home, acceptable,
    buy 2 get 1, clean copy, library copy, digital copy, region 1, region 2, ntsc, us, looking, certified, estate,
    model, style, type, color,
    colour, size, sz, in box, boxed, original box, with box, no box, without box, with tags, never, factory, standard,
    walmart, gamestop, best buy, windows 10 pro, win 10 pro, windows 11 pro, win 11 pro, plus size`);

/** Descriptors that make a thing a child's: see children.js. */
export const CHILDREN = entries(
    "kids / child / children, boys, girls, baby / infant, toddler, youth",
);

/** Words that describe a thing without naming it. */
export const DESCRIPTORS = entries(`
    men / man / male, women / woman / ladies / lady, adult, unisex,
    black / blk, white, grey / gray, red, blue / baby blue, green, yellow, orange, pink / baby pink, purple, brown,
    beige, navy, tan, khaki, olive, cream, ivory, charcoal, burgundy, maroon, teal, gold, silver, clear,
    multicolor / multi, dark, light, alpaca / baby alpaca,
    sterling, leather, suede, wool, cashmere, cotton, silk, linen, denim, fleece, flannel, nylon, polyester, canvas, mesh,
    knit, cable knit, wood / wooden, oak, metal, steel, stainless, iron, brass, copper, chrome, plastic, ceramic,
    porcelain, glass, old, antique, retro, classic, modern, casual, athletic, solid, striped / stripe, plaid, floral,
    logo, graphic, print, slim, skinny, straight, relaxed, regular, loose, tapered / taper, bootcut / boot cut, stretch,
    fit, leg, wash, long, long sleeve, short sleeve, sleeveless, crewneck / crew neck, v-neck, zip, full zip,
    quarter zip / 1/4 zip, half zip / 1/2 zip, button, button up / button down, 2 button, 3 button, 5 pocket,
    pullover, hooded, lined, blanket lined, quilt lined, pocket,
    lightweight, electric, wireless, cordless, bluetooth, portable, digital, disc / disk, automatic, manual focus,
    manual wind, full frame, read,
    battery health, battery life, fixed blade, widescreen, fullscreen / full screen, unlocked,
    generation / gen, complete / cib / complete in box, body, system, set, pair, usa / made in usa, japan / made in japan,
    new york, new england, new orleans, new jersey, new mexico, new zealand, broken in`);

/** "Like new" is used. A broken thing compares only with other broken ones. */
export const CONDITIONS = {
    new: entries(`
        new, brand new, new with tags, new without tags, new in box, new old stock, nwt, nwot, bnwt, nib, bnib, nip, nisb,
        nos, sealed, sealed box, unopened, unopened box,
        unused, unworn, never used, never worn, never opened, deadstock, neu, neuf, nuevo, nuovo`),
    used: entries(`
        used, pre-owned, preloved, second hand, like new, as new, nearly new, worn, gently used, euc, guc, vgc, vguc,
        refurbished, renewed, open box, gebraucht, occasion, usado, usato`),
    broken: entries(`
        for parts, parts only, parts or repair, parts repair, for repair, needs repair, not working, non working,
        doesn't work, does not work, won't turn on, no power, broken, faulty, defective, spares, damaged, cracked, as-is, untested,
        icloud locked, activation lock, defekt`),
};

/** What is sold in place of one ordinary, genuine item. */
export const FORMS = {
    lot: entries("lot, joblot, bundle, bulk, assorted, wholesale, grab bag"),
    pick: entries(
        "you pick, u pick, you choose, u choose, pick your, choose your, pick and choose, pick choose",
    ),
    empty: entries(`
        box only, case only, manual only, instructions only, photo only, picture only, image only, cover only, sleeve only,
        packaging only, empty, photo of, picture of, jpg, jpeg, png, no game, no console, no coin, no disc`),
    copy: entries(`
        copy, replica, reproduction, repro, fake, counterfeit, bootleg, imitation, knockoff, dupe, clone, tribute,
        inspired, aftermarket, third party, 3rd party, generic`),
    graded: entries("graded, psa, bgs, sgc, cgc, pcgs, ngc, anacs, icg, wata"),
    signed: entries("autographed, autograph, signed by, hand signed"),
};

/** Words that make another model of the one before them. */
export const GENERATIONS = entries(
    "pro, max, plus, mini, lite, ultra, oled, ti, se, series / serie",
);

export const NUMERALS = entries(`
    1 / one / first / 1st, 2 / two / second / 2nd / ii / mark ii / mark 2 / mk ii / mk 2,
    3 / three / third / 3rd / iii / mark iii / mark 3 / mk iii / mk 3,
    4 / four / fourth / 4th / iv / mark iv / mark 4 / mk iv / mk 4, 5 / five / fifth / 5th, 6 / six / sixth / 6th / vi,
    7 / seven / seventh / 7th / vii, 8 / eight / eighth / 8th / viii, 9 / nine / ninth / 9th / ix`);

/** Words that make a special edition by themselves. */
export const SPECIAL_EDITIONS = entries(`
    limited edition / ltd edition, special edition, collector's edition, deluxe edition, anniversary,
    first edition / 1st edition, steelbook, criterion, collab / collaboration, prototype`);

/** Words that join the parts of a title. */
export const LINKS = entries(`
    with / w / includes / including / incl / extra / bonus, and / in / no, without / w/o / missing,
    for / fits for / compatible / compatible with / replacement / für / kompatibel, edition / version / ed / ver`);
