import { barcodeKey } from "../catalogue/barcodes.js";

export function rememberCorrection(db, userId, barcode, title) {
    return db.run(
        `insert into barcode_corrections values ($1, $2, $3)
         on conflict (user_id, barcode) do update set title = $3`,
        [userId, barcodeKey(barcode), title],
    );
}

export function forgetCorrection(db, userId, barcode) {
    return db.run(
        "delete from barcode_corrections where user_id = $1 and barcode = $2",
        [userId, barcodeKey(barcode)],
    );
}

export async function findCorrectedTitle(db, userId, barcode) {
    const correction = await db.row(
        "select title from barcode_corrections where user_id = $1 and barcode = $2",
        [userId, barcodeKey(barcode)],
    );
    return correction?.title ?? null;
}
