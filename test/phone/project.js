const fs = require("node:fs");
const path = require("node:path");
const { XMLParser } = require("fast-xml-parser");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

const resolvePath = (...segments) => path.resolve(ROOT_DIRECTORY, ...segments);

const readText = filePath => fs.readFileSync(resolvePath(filePath), "utf8");

const hasFile = filePath => fs.existsSync(resolvePath(filePath));

/** Returns the absolute paths of all files below `directory`. */
const listFiles = directory =>
    fs
        .readdirSync(resolvePath(directory), { recursive: true })
        .map(relativePath => resolvePath(directory, relativePath))
        .filter(filePath => fs.statSync(filePath).isFile());

const xmlParser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    isArray: (name, jsonPath, isLeafNode, isAttribute) => !isAttribute,
});

/** Throws on malformed XML. Every element is an array, and attributes are plain properties. */
const readXml = filePath => xmlParser.parse(readText(filePath), true);

module.exports = { ROOT_DIRECTORY, hasFile, listFiles, readText, readXml, resolvePath };
