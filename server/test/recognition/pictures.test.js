import assert from "node:assert/strict";
import { test } from "node:test";
import {
    CARTON,
    colourModel,
    CONSOLE,
    CONSOLE_IN_SHADE,
    DRESS,
    DVD,
    GAME_CASE,
    OTHER_DRESS,
    OTHER_DVD,
    WALL,
    WOOL_SHIRT,
} from "./colourModel.js";
import { plain, printed } from "./drawings.js";
import { startRecogniser } from "./helpers.js";

const { recognise, titleOf, sellPictured } = await startRecogniser({
    imageModel: colourModel,
});
const PS5_TITLES = [
    "PS5 Disc Edition boxed",
    "PlayStation 5 Disc Edition 825GB with two pads",
    "PS5 Digital Edition, like new",
    "PlayStation 5 Digital Edition white",
];

test("a kind that the store has nothing like is suggested, with its category", async () => {
    await sellPictured("Zara wrap dress", await plain(DRESS));
    const { title, suggestedTitle, category, lookAlikes } = await recognise(
        await plain(WOOL_SHIRT),
    );
    assert.deepEqual(
        [title, suggestedTitle, category, lookAlikes],
        [null, "wool shirt", "Clothing", []],
    );
});

test("a wall looks like no sale, even one pictured against it", async () => {
    await sellPictured("Brass mirror", await plain(WALL));
    assert.deepEqual((await recognise(await plain(WALL))).lookAlikes, []);
});

test("another thing of the same kind is a look-alike, but does not lend its name", async () => {
    await sellPictured("Zara wrap dress", await plain(OTHER_DRESS));
    const { title, lookAlikes } = await recognise(await plain(DRESS));
    assert.deepEqual([title, lookAlikes], ["Dress", ["Zara wrap dress"]]);
});

test("a garment that is priced by its look asks for its label", async () => {
    await sellPictured("Zara wrap dress", await plain(OTHER_DRESS));
    assert.equal((await recognise(await plain(DRESS))).nextPhoto, "label");
});

test("a thing of no known kind is named by a sale's picture of it", async () => {
    await sellPictured("Bravo Apple Juice", await plain(CARTON));
    assert.equal(
        await titleOf(await printed("APPLE", CARTON)),
        "Bravo Apple Juice",
    );
});

test("another film's cover is no look-alike", async () => {
    await sellPictured("Con Air DVD", await plain(OTHER_DVD));
    assert.deepEqual((await recognise(await plain(DVD))).lookAlikes, []);
});

test("controllers that were pictured with games do not price a game", async () => {
    await sellPictured(
        "PS4 PRO x2 Controllers +5 Games",
        await plain(GAME_CASE),
    );
    assert.deepEqual((await recognise(await plain(GAME_CASE))).lookAlikes, []);
});

test("a broken one is no look-alike", async () => {
    await sellPictured("PS4 console for parts", await plain(CONSOLE));
    assert.deepEqual((await recognise(await plain(CONSOLE))).lookAlikes, []);
});

test("look-alikes in different words name the item together", async () => {
    await sellPictured(
        [
            "Nintendo Switch Lite (grey) boxed",
            "Coral Nintendo Switch Lite 32GB",
            "Nintendo Switch Lite, hardly played",
        ],
        await plain(CONSOLE),
    );
    assert.equal(
        await titleOf(await plain(CONSOLE_IN_SHADE)),
        "Nintendo Switch Lite console",
    );
});

test("the name stops where the look-alikes part", async () => {
    await sellPictured(PS5_TITLES, await plain(CONSOLE));
    assert.equal(
        await titleOf(await plain(CONSOLE_IN_SHADE)),
        "PlayStation 5 console",
    );
});

test("look-alikes that agree only on a brand name it with the item's kind", async () => {
    await sellPictured(["Zara midi", "Zara floral wrap"], await plain(DRESS));
    assert.equal(await titleOf(await plain(DRESS)), "Zara dress");
});

test("the versions that a picture can't tell apart are the choices", async () => {
    await sellPictured(PS5_TITLES, await plain(CONSOLE));
    const { candidates } = await recognise(await plain(CONSOLE_IN_SHADE));
    assert.deepEqual(candidates.sort(), [
        "PlayStation 5 Digital console",
        "PlayStation 5 Disc console",
    ]);
});

test("a version that is printed on the item settles which look-alikes name it", async () => {
    await sellPictured(
        ["PS4 console", "PS4 500GB", "PS3 console", "PS3 320GB"],
        await plain(CONSOLE),
    );
    assert.equal(
        await titleOf(await printed("PS4", CONSOLE_IN_SHADE)),
        "PlayStation 4 console",
    );
});

test("a name from pictures alone is not certain", async () => {
    await sellPictured(PS5_TITLES, await plain(CONSOLE));
    assert.equal(
        (await recognise(await plain(CONSOLE_IN_SHADE))).isCertain,
        false,
    );
});

test("one picture that is nearly the same names the item", async () => {
    await sellPictured("Gunne Sax prairie dress", await plain(DRESS));
    await sellPictured("Zara wrap dress", await plain(OTHER_DRESS));
    assert.equal(await titleOf(await plain(DRESS)), "Gunne Sax prairie dress");
});

test("text that fits no title costs no second run of the image model", async t => {
    const { mock } = t.mock.method(colourModel, "embedImage");
    await recognise(await printed("Best coach in town", WOOL_SHIRT));
    assert.equal(mock.callCount(), 1);
});
