import { BasicConstraintsExtension, X509Certificate } from "@peculiar/x509";
import { compactVerify, decodeProtectedHeader } from "jose";
import { InvalidReceipt } from "../refusals.js";

// Apple's root also vouches for developers' certificates. Only the App Store's carry these marks.
const STORE_SIGNER_OID = "1.2.840.113635.100.6.11.1";
const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";

/** The payload of a JWS that the App Store signed. The root inside the token is never trusted. */
export async function readSignedData(jws, root) {
    const payload = await trustedPayload(jws, root).catch(() => null);
    if (!payload)
        throw new InvalidReceipt(
            "Its signature does not lead to APPLE_ROOT_CERT_FILE.",
        );
    return payload;
}

async function trustedPayload(jws, root) {
    const { x5c } = decodeProtectedHeader(jws);
    if (x5c?.length !== 3) return null;
    const [signer, intermediate] = x5c.map(
        base64 => new X509Certificate(base64),
    );

    const verified = await compactVerify(jws, await signer.publicKey.export(), {
        algorithms: ["ES256"],
    });
    const payload = JSON.parse(Buffer.from(verified.payload));

    // Dates count from the signing, because a year's receipt can outlast its certificate.
    const date = new Date(payload.signedDate);
    const isTrusted =
        signer.getExtension(STORE_SIGNER_OID) &&
        intermediate.getExtension(INTERMEDIATE_OID) &&
        intermediate.getExtension(BasicConstraintsExtension)?.ca &&
        [signer, intermediate, root].every(each => isValidOn(each, date)) &&
        (await isIssuedBy(signer, intermediate)) &&
        (await isIssuedBy(intermediate, root));
    return isTrusted ? payload : null;
}

function isValidOn({ notBefore, notAfter }, date) {
    return notBefore <= date && date <= notAfter;
}

async function isIssuedBy(certificate, { subject, publicKey }) {
    return (
        certificate.issuer === subject &&
        certificate.verify({ publicKey, signatureOnly: true })
    );
}
