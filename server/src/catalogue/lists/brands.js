// Much-resold makers that sell many products. The store teaches the rest: see learning/brands.js.
import { entries } from "./entries.js";

const FASHION = entries(`
    Abercrombie & Fitch / Abercrombie Fitch / Abercrombie / A&F, Adidas, Allen Edmonds, American Eagle / AEO,
    Ann Taylor, Anthropologie / Anthro, Arc'teryx, Ariat, Armani, Asics, Athleta, Balenciaga, Banana Republic, Barbour,
    Birkenstock / Birks, Brooks Brothers / Brooks Bros, Burberry, Calvin Klein / CK, Canada Goose, Carhartt, Champion,
    Chanel, Clarks, Coach, Cole Haan, Columbia, Converse, Crocs, Dansko, Dickies, Diesel, Dior / Christian Dior,
    Dolce & Gabbana / Dolce Gabbana / D&G, Dooney & Bourke / Dooney Bourke / Dooney, Dr. Martens / Doc Martens,
    Eddie Bauer, Eileen Fisher, Fendi, Filson, Fjällräven, Free People, Frye, Gap, Gucci, Gunne Sax,
    Harley-Davidson, Helly Hansen, Hermès, Hoka, Hollister, Hugo Boss, J.Crew, JanSport, Johnny Was, Kate Spade,
    L.L.Bean / LL Bean, Lacoste, Lands' End, Levi's / Levi Strauss, Lilly Pulitzer, Longchamp, Louis Vuitton,
    Lucky Brand, Lululemon / Lulu, Madewell, Marc Jacobs, Marmot, Merrell, Michael Kors, Moncler, New Balance,
    New Era, Nike, Oakley, Old Navy, Orvis, Patagonia, Pendleton, Prada, Puma,
    Ralph Lauren / Polo Ralph Lauren / Polo by Ralph Lauren / Ralph Lauren Polo / Polo RL / PRL / RL, Ray-Ban, Red Wing, Reebok,
    Saint Laurent / Yves Saint Laurent / YSL, Samsonite, Skechers, Stetson, Steve Madden, Stone Island,
    The North Face / North Face / TNF, Tiffany & Co / Tiffany Co / Tiffany, Timberland, Tommy Bahama,
    Tommy Hilfiger / Hilfiger, Tory Burch, True Religion, Tumi, UGG, Under Armour / Under Armor / UA, Uniqlo, Vans,
    Vera Bradley, Versace, Victoria's Secret, Vineyard Vines, Woolrich, Wrangler, Zara`);

const JEWELERS = entries(`
    Bulova, Cartier, Casio, Citizen, David Yurman, Fossil, James Avery, Kendra Scott, Omega, Pandora, Rolex, Seiko,
    Swarovski, Swatch, TAG Heuer, Timex`);

/** Labels that lend their name to other makers' products, which then sell for far more. */
const COLLABORATORS = entries(`
    A Bathing Ape / Bathing Ape / Bape, A Ma Maniére, Aimé Leon Dore, Ambush, Atmos, Bad Bunny, Chrome Hearts,
    Comme des Garçons / CDG, Fear of God, Fragment, J Balvin, Jacquemus, JJJJound, Kaws, Kith, Off-White,
    Pharrell / Pharrell Williams, Rick Owens, Sacai, Salehe Bembury, Sean Wotherspoon, Stüssy, Supreme,
    Travis Scott / Cactus Jack, Undefeated, Virgil Abloh, Wales Bonner, Yeezy`);

const OTHERS = entries(`
    Acer, Amazon, Apple, Asus, Audio-Technica, Bang & Olufsen / B&O, Bose, Canon, Dell, Denon, DJI, Epson,
    Fitbit, Fujifilm, Garmin, Google, GoPro, Harman Kardon, HP / Hewlett-Packard, IBM, JBL, JVC, Kenwood, Kodak, Leica,
    Lenovo, LG, Logitech, Magnavox, Marantz, Microsoft, Minolta, Motorola, Nikon, Nintendo, Nokia, Olympus,
    Panasonic, Pentax, Philips, Pioneer, Polaroid, Samsung, Sega, Sennheiser, Sonos, Sony, Technics,
    Texas Instruments, Toshiba, Western Digital, Yashica,

    All-Clad, Anchor Hocking, Breville, CorningWare / Corning Ware, Crate & Barrel, Cuisinart, Cutco, Dyson, Fenton,
    Fiestaware / Fiesta Ware, Fire-King, Hamilton Beach, Henckels, Herman Miller, Hudson's Bay, IKEA, Keurig,
    KitchenAid / Kitchen Aid, Le Creuset, Lenox, Lladró, Lodge, Longaberger, Noritake, Pampered Chef, Pottery Barn,
    Pyrex, Royal Albert, Royal Doulton, Singer, Smith-Corona, Staub, Tupperware, Villeroy & Boch, Vitamix, Waterford,
    Wedgwood, Williams Sonoma, Wüsthof, Zojirushi, Zwilling,

    American Girl, Bandai, Cabbage Patch, Disney, Fisher-Price, Funko / Funko Pop, Hasbro, Jellycat, LEGO, Lionel,
    Little Tikes, Matchbox, Mattel, Melissa & Doug, Milton Bradley, Nerf, Parker Brothers / Parker Bros, Playmobil,
    Pokémon, Star Wars, Tonka, Topps, Upper Deck,

    Black & Decker / Black Decker, Bosch, Craftsman, DeWalt, Dremel, Fluke, Klein Tools, Leatherman, Makita, Milwaukee,
    Porter-Cable, Ryobi, Snap-on, Stanley, Starrett,

    Abu Garcia, Callaway, Coleman, Daiwa, Fender, Gibson, Korg, Osprey, Ping, Rawlings, Roland, Schwinn,
    Scotty Cameron, Shimano, Shure, TaylorMade, Titleist, Wilson, Yamaha, Yeti`);

/** Product lines by maker. Sellers often leave the maker out. */
const LINES = {
    Amazon: "Kindle",
    Apple: "iPhone, iPad, iPod, iMac, MacBook, AirPods",
    Lenovo: "ThinkPad",
    Mattel: "Barbie, Hot Wheels",
    Nike: "Air Jordan / Jordan",
    Sony: "Walkman, Discman",
};

/** Lines whose name is also on every game and accessory made for them. */
const GAME_SYSTEMS = {
    Nintendo: `NES / Nintendo Entertainment System, SNES / Super Nintendo / Super Nintendo Entertainment System,
        Nintendo 64 / N64, GameCube / Game Cube, Wii, Nintendo Switch,
        Game Boy, Game Boy Color / Gameboy Color / GBC, Game Boy Advance / Gameboy Advance / GBA,
        Nintendo DS, Nintendo 3DS / 3DS`,
    Sega: "Sega Genesis / Mega Drive, Dreamcast, Game Gear",
    Sony: "PSP",
};

/** Game systems whose name several generations share. */
const GAME_SYSTEM_FAMILIES = {
    Atari: "Atari",
    Microsoft: "Xbox / X-Box",
    Sony: "PlayStation / Play Station / PS",
};

const linesOf = (byMaker, traits) =>
    Object.entries(byMaker).flatMap(([maker, list]) =>
        entries(list).map(line => ({ ...line, maker, ...traits })),
    );

/**
 * @type {{name: string, spellings: string[], maker?: string, isFashion?: boolean,
 *     isJeweler?: boolean, isCollaborator?: boolean, isGameSystem?: boolean, isFamily?: boolean}[]}
 */
export const BRANDS = [
    ...FASHION.map(brand => ({ ...brand, isFashion: true })),
    ...JEWELERS.map(brand => ({ ...brand, isFashion: true, isJeweler: true })),
    ...COLLABORATORS.map(brand => ({ ...brand, isCollaborator: true })),
    ...OTHERS,
    ...linesOf(LINES),
    ...linesOf(GAME_SYSTEMS, { isGameSystem: true }),
    ...linesOf(GAME_SYSTEM_FAMILIES, { isGameSystem: true, isFamily: true }),
];
