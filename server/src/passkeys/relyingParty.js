/** Whose passkeys these are, and the origins that the two apps sign. */
export function relyingParty({ PUBLIC_URL, ANDROID_CERT_SHA256 }) {
    const { hostname, origin } = new URL(PUBLIC_URL);
    return {
        id: hostname,
        origins: [origin, ...ANDROID_CERT_SHA256.map(androidOrigin)],
    };
}

function androidOrigin(fingerprint) {
    return `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`;
}

export function appleAssociation({ APPLE_TEAM_ID, APP_ID }) {
    return {
        webcredentials: {
            apps: APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APP_ID}`] : [],
        },
    };
}

export function androidAssociation({ ANDROID_CERT_SHA256, APP_ID }) {
    return [
        {
            relation: [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            target: {
                namespace: "android_app",
                package_name: APP_ID,
                sha256_cert_fingerprints: ANDROID_CERT_SHA256.map(fingerprint =>
                    fingerprint.toUpperCase(),
                ),
            },
        },
    ];
}
