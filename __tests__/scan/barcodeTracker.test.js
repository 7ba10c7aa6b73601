import { createBarcodeTracker } from "../../src/Screens/scan/camera/barcodeTracker";

const BOOK = "9780000000002";
const GAME = "012345000065";
const STICKER = "2000000000015";

const repeated = (frame, count) => Array(count).fill(frame);

/** Shows a frame every 100 ms, and gives the barcodes that became steady. */
function steadyIn(frames, tracker = createBarcodeTracker()) {
    return frames
        .map((frame, place) => tracker.see(frame, place * 100))
        .filter(Boolean);
}

test("a barcode that is held still counts once", () => {
    expect(steadyIn(repeated([BOOK], 50))).toEqual([BOOK]);
});

test("a barcode that the camera sweeps past does not count", () => {
    expect(steadyIn([[GAME], [GAME], ...repeated([BOOK], 5)])).toEqual([BOOK]);
});

test("a misread frame neither counts nor makes the barcode count again", () => {
    expect(
        steadyIn([...repeated([BOOK], 5), [GAME], ...repeated([BOOK], 5)]),
    ).toEqual([BOOK]);
});

test("a barcode that blurs for a second is still the same sighting", () => {
    expect(
        steadyIn([
            ...repeated([BOOK], 5),
            ...repeated([], 10),
            ...repeated([BOOK], 5),
        ]),
    ).toEqual([BOOK]);
});

test("two products in one frame count as neither", () => {
    expect(steadyIn(repeated([BOOK, GAME], 10))).toEqual([]);
});

test("a shop's sticker beside the maker's barcode is ignored", () => {
    expect(steadyIn(repeated([STICKER, BOOK], 10))).toEqual([BOOK]);
});

test("a barcode last read half a second ago is no longer in view", () => {
    const tracker = createBarcodeTracker();
    steadyIn(repeated([BOOK], 6), tracker);
    expect([tracker.inView(600), tracker.inView(1000)]).toEqual([BOOK, null]);
});
