const { readdirSync } = require("node:fs");
const js = require("@eslint/js");
const reactNative = require("@react-native/eslint-config/flat");
const importPlugin = require("eslint-plugin-import");
const globals = require("globals");

const REACT_FILES = [
    "index.js",
    "src/**/*.js",
    "**/*.jsx",
    "__tests__/**/*.js",
];

// Browsers and Node have these, so the preview and the tests would not miss them. A phone would.
const MISSING_ON_A_PHONE = {
    globals: [
        "window",
        "document",
        "navigator",
        "localStorage",
        "crypto",
        "structuredClone",
        "TextDecoder",
        "Buffer",
    ],
    properties: [
        { property: "toSorted" },
        { object: "Object", property: "groupBy" },
        { object: "Map", property: "groupBy" },
        { object: "Array", property: "fromAsync" },
    ],
    iteratorHelpers:
        "CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!='Object'][callee.property.name!='next']",
};

const mayNotImport = (...folders) => ({
    "no-restricted-imports": [
        "error",
        {
            patterns: folders.map(folder => ({
                regex: `^\\.{1,2}/(.*/)?${folder}(/|$)`,
                message: "Imports go one way: see docs/architecture.md.",
            })),
        },
    ],
});

/** Zones in which each of `layers` imports only those before it among the folders of `root`. */
function layered(root, layers) {
    const folders = readdirSync(`${__dirname}/${root}`);
    return layers.map((layer, place) => ({
        target: `${root}/${layer}`,
        from: folders
            .filter(folder => !layers.slice(0, place + 1).includes(folder))
            .map(folder => `${root}/${folder}`),
        message:
            "Two folders must not import each other: see docs/architecture.md.",
    }));
}

const LAYERS = [
    ...layered("src", ["Config", "Api", "stores", "Components", "Screens"]),
    ...layered("server/src", [
        "core",
        "account",
        "records",
        "auth",
        "platforms",
        "goals",
        "items",
        "photos",
    ]),
];

module.exports = [
    { ignores: ["android/", "ios/", "**/build/", ".cache/", "vendor/"] },
    js.configs.recommended,
    ...reactNative.map(config => ({
        ...config,
        files: config.files
            ? config.files.flatMap(own => REACT_FILES.map(ours => [own, ours]))
            : REACT_FILES,
    })),
    {
        files: ["*.js", "{server,dev,bench,e2e,__tests__}/**/*.{js,jsx}"],
        languageOptions: { globals: globals.node },
    },
    {
        files: ["{dev/preview,e2e}/**/*.{js,jsx}"],
        languageOptions: { globals: globals.browser },
    },
    { files: ["__tests__/**"], languageOptions: { globals: globals.jest } },
    {
        rules: {
            curly: "off",
            eqeqeq: ["error", "always", { null: "ignore" }],
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "prefer-const": "error",
        },
    },
    {
        files: ["src/**/*.{js,jsx}", "rules/**/*.js"],
        ignores: ["rules/test/**"],
        rules: {
            "no-restricted-globals": ["error", ...MISSING_ON_A_PHONE.globals],
            "no-restricted-properties": [
                "error",
                ...MISSING_ON_A_PHONE.properties,
            ],
            "no-restricted-syntax": [
                "error",
                {
                    selector: MISSING_ON_A_PHONE.iteratorHelpers,
                    message: "Hermes has no iterator helpers.",
                },
            ],
        },
    },
    {
        files: ["{src,server/src,rules}/**/*.{js,jsx}"],
        plugins: { import: importPlugin },
        settings: {
            "import/extensions": [".js", ".jsx"],
            "import/ignore": ["node_modules"],
            "import/resolver": { node: { extensions: [".js", ".jsx"] } },
        },
        rules: {
            "import/named": "error",
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-restricted-paths": [
                "error",
                { basePath: __dirname, zones: LAYERS },
            ],
        },
    },
    { files: ["index.js"], rules: mayNotImport("dev") },
    {
        files: ["src/**/*.{js,jsx}"],
        rules: mayNotImport("dev", "server", "Device"),
    },
    { files: ["server/**/*.js"], rules: mayNotImport("dev") },
    { files: ["rules/**/*.js"], rules: mayNotImport("dev", "server", "src") },
];
