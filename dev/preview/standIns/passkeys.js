// Real WebAuthn, through the browser's own prompt.
async function answerOf(prompt) {
    try {
        return (await prompt).toJSON();
    } catch (error) {
        if (error.name === "NotAllowedError") return null;
        throw error;
    }
}

export const passkeys = {
    phoneName: "Browser",
    isSupported: async () =>
        Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),
    create: options =>
        answerOf(
            navigator.credentials.create({
                publicKey:
                    PublicKeyCredential.parseCreationOptionsFromJSON(options),
            }),
        ),
    get: options =>
        answerOf(
            navigator.credentials.get({
                publicKey:
                    PublicKeyCredential.parseRequestOptionsFromJSON(options),
            }),
        ),
};
