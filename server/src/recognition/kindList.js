// What the look model may call a thing, by category. To add a kind, add its everyday name.

const list = names => names.trim().split(/\s*,\s*/);

/** Things that a brand narrows down enough to price: a Pendleton wool shirt. */
const KNOWN_BY_BRAND = {
    Clothing: list(`
        t-shirt, long sleeve t-shirt, polo shirt, tank top, button-up shirt, flannel shirt, wool shirt,
        Hawaiian shirt, denim shirt, blouse, sweater, cardigan, sweatshirt, hoodie, sports jersey, jacket,
        denim jacket, leather jacket, puffer jacket, fleece jacket, rain jacket, blazer, coat, vest, suit,
        dress, wedding dress, skirt, denim skirt, jeans, pants, sweatpants, leggings, shorts, denim shorts,
        overalls, swimsuit, bathrobe, bra, socks`),
    Shoes: list(`
        shoes, sneakers, running shoes, leather shoes, loafers, high heels, boots, cowboy boots,
        hiking boots, sandals, slippers, cleats`),
    "Bags and accessories": list(`
        hat, baseball cap, beanie, scarf, necktie, belt, gloves, sunglasses, eyeglasses, handbag, tote bag,
        backpack, duffel bag, suitcase, wallet, umbrella`),
    "Watches and jewelry": list(
        `ring, necklace, bracelet, earrings, brooch, cufflinks, watch, pocket watch`,
    ),
    Kitchen: list(`
        mug, teacup, teapot, kettle, coffee maker, espresso machine, coffee grinder, toaster, toaster oven,
        microwave, blender, stand mixer, food processor, slow cooker, air fryer, waffle maker, bread machine,
        frying pan, cast iron skillet, dutch oven, saucepan, casserole dish, mixing bowl, plate, pitcher,
        wine glass, drinking glass, shot glass, tumbler, water bottle, cookie jar, salt and pepper shakers,
        kitchen knife, flatware, travel mug, thermos`),
    Furniture: list(`
        chair, armchair, office chair, rocking chair, stool, sofa, table, coffee table, side table,
        dining table, desk, cabinet, display cabinet, filing cabinet, dresser, bookcase, bed frame`),
    Home: list(`
        lamp, table lamp, desk lamp, floor lamp, oil lamp, chandelier, electric fan, ceiling fan, space heater,
        vacuum cleaner, steam iron, sewing machine, clock, mirror, picture frame, vase, candle holder,
        basket, rug, quilt, blanket, pillow, tablecloth, ceiling lamp, stained glass lamp, handheld fan`),
    Office: list(
        `stapler, typewriter, calculator, fountain pen, printer, pencil sharpener, globe`,
    ),
    "Sports and outdoors": list(`
        bicycle, mountain bike, helmet, skateboard, scooter, roller skates, ice skates, skis, snowboard,
        golf club, tennis racket, baseball glove, baseball bat, fishing rod, fishing reel, dumbbell, tent,
        sleeping bag, binoculars, stroller`),
    Tools: list(`
        power drill, circular saw, sander, hand plane, hammer, wrench, socket set, pliers, screwdriver,
        toolbox, pocket knife, flashlight, multimeter, battery charger`),
    "Musical instruments": list(`
        acoustic guitar, electric guitar, guitar pedal, guitar amplifier, violin, trumpet, saxophone, flute,
        synthesizer, drum, harmonica, microphone`),
};

/** Things whose price depends on the model: "Canon film camera" could be worth $10 or $500. */
const KNOWN_BY_MODEL = {
    Cameras: list(
        `film camera, digital camera, instant camera, camcorder, camera lens, camera flash, tripod, drone`,
    ),
    Electronics: list(`
        laptop, desktop computer, tablet, smartphone, smartwatch, e-reader, computer monitor, computer keyboard,
        computer mouse, graphics card, router, television, remote control, projector, DVD player, VCR,
        turntable, stereo receiver, cassette player, CD player, MP3 player, radio, boombox, speaker,
        headphones, earbuds, telephone`),
    "Video games": list(`game console, handheld game console, game controller`),
    Toys: list(`Lego set, model train`),
};

/** Things known only by their own title, which their maker's name says nothing of. */
const KNOWN_BY_TITLE = {
    Books: list(`book, textbook, comic book, magazine`),
    "Music and film": list(
        `DVD, Blu-ray, VHS tape, vinyl record, CD, cassette tape`,
    ),
    "Video games": list(`video game, game cartridge`),
    "Board games": list(`board game, card game, jigsaw puzzle`),
    Toys: list(`action figure, doll, plush toy, toy car`),
    Collectibles: list(`
        trading card, coin, banknote, postage stamp, postcard, poster, painting, figurine, Christmas ornament,
        snow globe, enamel pin, metal sign, lighter`),
    Beauty: list(`perfume, cosmetics`),
    Groceries: list(
        `food package, milk carton, juice carton, yogurt, drink bottle, drink can`,
    ),
};

/** What most thrift stores have several of. "chair" takes in "rocking chair". */
const EVERYDAY = list(`
    t-shirt, button-up shirt, blouse, sweater, jacket, coat, dress, skirt, jeans, pants, shorts, shoes,
    sneakers, boots, hat, handbag, backpack, necklace, watch, mug, plate, kettle, coffee maker, toaster,
    blender, pan, glass, chair, armchair, stool, sofa, table, cabinet, lamp, fan, vase, picture frame, clock, basket,
    stapler, bicycle, speaker, book, DVD, CD, vinyl record, board game, plush toy, figurine`);

const kindsKnownBy = (knownBy, categories) =>
    Object.entries(categories).flatMap(([category, names]) =>
        names.map(name => ({
            name,
            category,
            knownBy,
            isEveryday: EVERYDAY.some(ending =>
                ` ${name}`.endsWith(` ${ending}`),
            ),
        })),
    );

export const KINDS = [
    ...kindsKnownBy("brand", KNOWN_BY_BRAND),
    ...kindsKnownBy("model", KNOWN_BY_MODEL),
    ...kindsKnownBy("title", KNOWN_BY_TITLE),
];

export const BLUR = "blurry out of focus scene";

/** What a photo shows when it shows nothing to sell, and nothing whose print could name a thing. */
export const NOT_WORTH_READING = list(`
    blank wall, bare floor, ceiling, dark empty frame, clothing care label, fabric content tag,
    person's face, pet, street, landscape`);

/** The four added here are still read, since they may hold a barcode's digits. */
export const NOT_FOR_SALE = [
    ...NOT_WORTH_READING,
    ...list(`${BLUR}, barcode, receipt, page of text`),
];
