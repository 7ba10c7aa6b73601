// Large enough to keep a small barcode readable, and light enough for one bar of signal.
export const UPLOADED_PHOTO = { longSide: 1600, quality: 80 };
