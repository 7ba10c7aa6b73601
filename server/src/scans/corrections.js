// Barcodes are padded to 14 digits, so that a UPC and its EAN form are the same code.

export function rememberCorrection(db, userId, barcode, title) {
    return db.run(
        `insert into barcode_corrections values ($1, $2, $3)
         on conflict (user_id, barcode) do update set title = $3`,
        [userId, barcode.padStart(14, "0"), title],
    );
}

export async function findCorrectedTitle(db, userId, barcode) {
    const correction = await db.row(
        "select title from barcode_corrections where user_id = $1 and barcode = $2",
        [userId, barcode.padStart(14, "0")],
    );
    return correction?.title ?? null;
}
