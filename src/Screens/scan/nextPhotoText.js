const SUBJECTS = {
    label: "the label",
    model: "the model number",
    barcode: "the barcode",
    cover: "the cover",
    item: "the whole item",
};

/** What a second photo should show: "Photograph the label". */
export const nextPhotoText = nextPhoto =>
    `Photograph ${SUBJECTS[nextPhoto ?? "label"]}`;
