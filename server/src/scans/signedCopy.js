// A scan's stored row, for its phone to keep. The signature shows that this server gave it, unchanged,
// to this email address: an account that is newer than a restored backup has only that in common with its old self.
import { createHmac, timingSafeEqual } from "node:crypto";
import { deflateRawSync, inflateRawSync } from "node:zlib";
import { pick } from "@tagworth/rules/lists";
import { SAVED_FIELDS } from "./store.js";

const COPIED_FIELDS = [
    ...["userId", "id", "createdAt", "currency", "sentBarcode"],
    ...SAVED_FIELDS,
];
const SIGNATURE_BYTES = 32;

const signatureOf = (packed, { email }, secret) =>
    createHmac("sha256", secret)
        .update(`scan of ${email}\n`)
        .update(packed)
        .digest();

export function signedCopyOf(scan, user, secret) {
    const packed = deflateRawSync(JSON.stringify(pick(scan, COPIED_FIELDS)));
    const signature = signatureOf(packed, user, secret);
    return Buffer.concat([signature, packed]).toString("base64url");
}

/** The scan in a signed copy, or null if the signature does not fit. */
export function openSignedCopy(signedCopy, user, secret) {
    const bytes = Buffer.from(signedCopy, "base64url");
    if (bytes.length <= SIGNATURE_BYTES) return null;

    const signature = bytes.subarray(0, SIGNATURE_BYTES);
    const packed = bytes.subarray(SIGNATURE_BYTES);
    return timingSafeEqual(signature, signatureOf(packed, user, secret))
        ? JSON.parse(inflateRawSync(packed))
        : null;
}
