import { subtle } from "node:crypto";
import {
    BasicConstraintsExtension,
    Extension,
    X509CertificateGenerator,
} from "@peculiar/x509";
import { CompactSign } from "jose";

const ASN1_NULL = Uint8Array.of(5, 0);
const mark = oid => new Extension(oid, false, ASN1_NULL);

export const AUTHORITY = new BasicConstraintsExtension(true);
export const INTERMEDIATE_MARK = mark("1.2.840.113635.100.6.2.1");
const SIGNER_MARK = mark("1.2.840.113635.100.6.11.1");

async function issue(subject, namedCurve, issuer, fields) {
    const keys = await subtle.generateKey({ name: "ECDSA", namedCurve }, true, [
        "sign",
        "verify",
    ]);
    const certificate = await X509CertificateGenerator.create({
        subject,
        issuer: issuer?.certificate.subject ?? subject,
        publicKey: keys.publicKey,
        signingKey: (issuer?.keys ?? keys).privateKey,
        signingAlgorithm: { name: "ECDSA", hash: "SHA-384" },
        notBefore: new Date("2020-01-01"),
        notAfter: new Date("2049-01-01"),
        ...fields,
    });
    return { keys, certificate };
}

/** A chain shaped like Apple's, on a root of its own. `changes` alter a certificate's fields. */
export async function createAppleSigner(changes = {}) {
    const root = await issue("CN=Root", "P-384", null, {
        extensions: [AUTHORITY],
        ...changes.root,
    });
    const intermediate = await issue("CN=Intermediate", "P-384", root, {
        extensions: [AUTHORITY, INTERMEDIATE_MARK],
        ...changes.intermediate,
    });
    const signer = await issue("CN=Signer", "P-256", intermediate, {
        extensions: [SIGNER_MARK],
        ...changes.signer,
    });
    const chain = [signer, intermediate, root].map(({ certificate }) =>
        certificate.toString("base64"),
    );

    return {
        chain,
        root: root.certificate,
        sign: (payload, x5c = chain) =>
            new CompactSign(Buffer.from(JSON.stringify(payload)))
                .setProtectedHeader({ alg: "ES256", x5c })
                .sign(signer.keys.privateKey),
    };
}
