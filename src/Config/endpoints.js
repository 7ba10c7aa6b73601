export const endpoints = {
    health: "/health",
    privacy: "/privacy",
    terms: "/terms",

    requestCode: "/auth/code/request",
    verifyCode: "/auth/code/verify",
    signOut: "/auth/sign-out",
    passkeyRegisterOptions: "/auth/passkey/register/options",
    passkeyRegister: "/auth/passkey/register",
    passkeyAssertOptions: "/auth/passkey/assert/options",
    passkeyAssert: "/auth/passkey/assert",
    passkeys: "/passkeys",
    passkey: id => `/passkeys/${id}`,

    account: "/account",
    usage: "/usage",
    platforms: "/platforms",
    platform: id => `/platforms/${id}`,
    verifyPurchase: "/billing/verify",

    scans: "/scans",
    scan: id => `/scans/${id}`,
    scanTitle: id => `/scans/${id}/title`,
    scanComps: id => `/scans/${id}/comps`,
    scanComp: (id, compId) => `/scans/${id}/comps/${compId}`,
    photo: id => `/photos/${id}`,

    items: "/items",
    item: id => `/items/${id}`,
    importItems: "/items/import",
    exportItems: "/items/export",

    goals: "/goals",
    goal: month => `/goals/${month}`,
    snapshots: "/snapshots",
    assistant: "/assistant",
    chat: "/chat",
};
