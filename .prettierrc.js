module.exports = {
    arrowParens: "avoid",
    proseWrap: "never",
    tabWidth: 4,
    trailingComma: "all",
};
