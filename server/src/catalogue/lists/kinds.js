// Kinds of thing, by category. To add one, add its everyday name.
import { entries } from "./entries.js";

/** Things that a brand narrows down enough to price: a Pendleton wool shirt. */
const KNOWN_BY_BRAND = {
    Clothing: `
        t-shirt / tee / tee shirt, long sleeve t-shirt, shirt, polo shirt / polo, tank top, button-up shirt,
        flannel shirt, wool shirt, Hawaiian shirt, denim shirt, blouse, sweater / jumper, cardigan / cardigan sweater,
        sweatshirt / sweat shirt, hoodie / hoody / hooded sweatshirt / hoodie sweatshirt / sweatshirt hoodie,
        sports jersey / jersey, jacket, denim jacket / jean jacket, leather jacket, puffer jacket, fleece jacket,
        rain jacket, blazer / sport coat / blazer jacket / suit jacket, coat, vest / gilet, suit, tracksuit / track suit,
        dress, wedding dress, skirt, denim skirt, jeans / jeans pants, pants / trousers / slacks,
        sweatpants / sweat pants / joggers / jogger pants, leggings, shorts, denim shorts / jean shorts, overalls,
        swimsuit / swim trunks, bathrobe / robe, pajamas / pyjamas, underwear / boxers / briefs / boxer briefs, bra, socks,
        costume`,
    Shoes: `
        shoes / sneakers / trainers, running shoes, leather shoes, loafers, high heels, boots, cowboy boots,
        hiking boots, sandals, slides, slippers, cleats`,
    "Bags and accessories": `
        hat, baseball cap, beanie, scarf, necktie, belt, gloves, sunglasses, eyeglasses, bag, handbag / purse, tote bag,
        backpack, duffel bag, suitcase, wallet, umbrella`,
    "Watches and jewelry": `
        jewelry / jewellery, ring, necklace, bracelet, earrings, brooch, cufflinks, watch / wristwatch, pocket watch`,
    Kitchen: `
        mug, teacup, teapot, kettle, coffee maker, espresso machine, coffee grinder, toaster, toaster oven,
        microwave, blender, mixer, stand mixer, food processor, slow cooker, air fryer, waffle maker,
        bread machine / bread maker, skillet / frying pan / fry pan, cast iron skillet, dutch oven, saucepan,
        casserole dish / casserole, bowl, mixing bowl, plate, pitcher, wine glass, drinking glass, shot glass, tumbler,
        water bottle, cookie jar, salt and pepper shakers, knife / knives, kitchen knife, flatware, travel mug, thermos`,
    Furniture: `
        chair, armchair, office chair, rocking chair, stool, sofa / couch, table, coffee table, side table,
        dining table, desk, cabinet, display cabinet, filing cabinet, dresser / chest of drawers, bookcase, bed frame`,
    Home: `
        lamp, table lamp, desk lamp, floor lamp, oil lamp, chandelier, electric fan, ceiling fan, space heater,
        vacuum cleaner / vacuum, steam iron, sewing machine, clock, mirror, picture frame, vase, candle holder,
        basket, rug / carpet, quilt, blanket, pillow, tablecloth, ceiling lamp, stained glass lamp, handheld fan`,
    Office: `stapler, typewriter, calculator, fountain pen, printer, pencil sharpener, globe`,
    "Sports and outdoors": `
        bicycle / bike, mountain bike, helmet, skateboard, scooter, roller skates, ice skates, skis, snowboard,
        golf club, tennis racket, baseball glove, baseball bat, fishing rod / fly rod, fishing reel / reel, dumbbell,
        tent, sleeping bag, binoculars, stroller`,
    Tools: `
        tool, power drill / drill, circular saw, mitre saw / miter saw, chainsaw, angle grinder, generator,
        sander, hand plane, hammer, wrench, socket set, pliers, screwdriver,
        toolbox / tool box, pocket knife, flashlight, multimeter`,
    "Musical instruments": `
        guitar, acoustic guitar, electric guitar, guitar pedal, guitar amplifier, violin, trumpet, saxophone, flute,
        synthesizer, drum, harmonica, microphone`,
};

/** Things whose price depends on the model: "Canon film camera" could be worth $10 or $500. */
const KNOWN_BY_MODEL = {
    Cameras: `
        camera, film camera, digital camera, instant camera, camcorder, camera lens / lens, camera flash, tripod, drone`,
    Electronics: `
        laptop / notebook / ultrabook, desktop computer, tablet, smartphone / phone / cell phone, smartwatch, e-reader,
        computer monitor / monitor, computer keyboard / keyboard, computer mouse,
        graphics card / video card / gpu, router, television / tv, remote control / remote, projector, DVD player, VCR,
        turntable / record player, stereo receiver / receiver, cassette player, CD player, MP3 player, radio, boombox,
        speaker, headphones / headset, earbuds, telephone`,
    "Video games": `
        game console / console / video game console / gaming console / game system, handheld game console,
        game controller / controller / gamepad / joy-con`,
    Toys: `toy, toy blaster, model train`,
    Collectibles: `coin, banknote, postage stamp`,
};

/** Things known only by their own title, which their maker's name says nothing of. */
const KNOWN_BY_TITLE = {
    Books: `book, paperback book / paperback / trade paperback / mass market paperback / softcover / pb,
        hardcover book / hardcover / hardback / hc, textbook, comic book / comic, magazine`,
    "Music and film": `
        DVD / DVDs / DVD movie, Blu-ray / Blu-ray movie, VHS tape / VHS / VHS movie,
        vinyl record / vinyl / record / LP / LPs, CD / CDs, cassette tape / cassette`,
    "Video games": `video game / game / game cartridge`,
    "Board games": `board game, card game, jigsaw puzzle / puzzle`,
    Toys: `action figure / figure, minifigure / minifig, doll, plush toy / plush, toy car`,
    Collectibles: `
        trading card / card, postcard, poster, painting, figurine,
        Christmas ornament / ornament, snow globe, enamel pin, metal sign, lighter`,
    Beauty: `perfume, cosmetics`,
};

const kindsKnownBy = (knownBy, categories) =>
    Object.entries(categories).flatMap(([category, list]) =>
        entries(list).map(kind => ({ ...kind, category, knownBy })),
    );

/** @type {{name: string, spellings: string[], category: string, knownBy: "brand"|"model"|"title"}[]} */
export const KINDS = [
    ...kindsKnownBy("brand", KNOWN_BY_BRAND),
    ...kindsKnownBy("model", KNOWN_BY_MODEL),
    ...kindsKnownBy("title", KNOWN_BY_TITLE),
];

/** Parts and accessories, which are sold under the name of the thing that they belong to. */
export const PARTS = entries(`
    accessory / accessories, adapter / adaptor, antenna, armband, attachment, axle, backplate, base, battery / batteries,
    bearing, beater, bezel, blade, bobbin, booklet, bracket, brush, buckle, bulb, cable, cap, carafe, cartridge,
    case, caster, charger / charging station, clasp, clip, cord, cover, cradle, crank, cushion, decal, dock, door, drawer,
    ear pads, ear tips, expansion, faceplate / face plate, filter, flywheel, frame, gasket, grip, handle, heatsink,
    hinge, holder, holster, hook, hose, housing, insert, insole, keychain / key chain / keyring, knob, laces / shoelaces,
    latch, lever, lid, manual / instructions, motherboard, motor, mount, needle, nozzle, panel, part, pedal, pouch,
    power supply, protector, pulley, pump, rack, rod, screw, shade, shaft, sheath, shelf, skin, spindle, spool,
    stand, sticker, stopper, strap, tray, valve, waterblock / water block, wand, wheel, whisk`);

/** Sold apart too, but far more often named in describing the whole: "triple fan", "touch screen". */
export const COMPONENTS = entries(
    "bin, box, container, cooler, display, drive, fan, head, lcd, screen, ssd",
);
