module.exports = {
    arrowParens: "avoid",
    printWidth: 100,
    tabWidth: 4,
    trailingComma: "all",
};
