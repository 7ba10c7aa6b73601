// A host alone, because iOS derives the passkey domain from it.
const HTTPS_HOST = /^https:\/\/[a-z\d.-]+$/i;

/** Writes API_URL into the bundle. Every release build passes here, so none can go without it. */
function inlineApiUrl() {
    if (!HTTPS_HOST.test(process.env.API_URL))
        throw new Error(
            "A release build needs API_URL: the server's HTTPS address with no port or path, like https://api.example.com",
        );
    return ["transform-inline-environment-variables", { include: ["API_URL"] }];
}

module.exports = api => ({
    presets: ["module:@react-native/babel-preset"],
    plugins: [
        ...(api.env("production") ? [inlineApiUrl()] : []),
        "react-native-worklets/plugin",
    ],
});
