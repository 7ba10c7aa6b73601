/** An item's photo, a receipt, a Deep Scan's photos, and a second photo taken for its small print. */
export const FULL_PHOTO = { longSide: 1600, quality: 80 };

/** A standard scan's photo. In a shop its upload is most of the wait: see docs/benchmarks.md. */
export const SCAN_PHOTO = { longSide: 800, quality: 70 };
