module.exports = {
    arrowParens: "avoid",
    tabWidth: 4,
    trailingComma: "all",
};
