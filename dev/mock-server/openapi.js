const document = require("../../server/openapi.json");

const SAMPLE_STRINGS = {
    date: "2027-01-11",
    "date-time": "2027-01-11T04:00:00Z",
    email: "sample@example.com",
    uuid: "00000000-0000-4000-8000-000000000000",
};
// A string without a format takes the first of these that matches its pattern.
const PATTERN_CANDIDATES = [
    "Sample",
    "0.00",
    "2027-01",
    `/media/${SAMPLE_STRINGS.uuid}`,
    SAMPLE_STRINGS.email,
];

const resolveSchema = schema =>
    schema.$ref ? document.components.schemas[schema.$ref.split("/").at(-1)] : schema;

const createScalar = schema => {
    if (schema.type === "boolean") {
        return false;
    }
    if (schema.type === "integer" || schema.type === "number") {
        return schema.minimum ?? (schema.exclusiveMinimum ?? -1) + 1;
    }
    const pattern = new RegExp(schema.pattern ?? "");
    return SAMPLE_STRINGS[schema.format] ?? PATTERN_CANDIDATES.find(text => pattern.test(text));
};

/** Returns `value` limited to the properties of `schemaOrReference`, with samples for missing ones. */
const conformToSchema = (schemaOrReference, value) => {
    const schema = resolveSchema(schemaOrReference);
    const alternatives = schema.anyOf ?? schema.oneOf;
    if (alternatives) {
        const isNullable = alternatives.some(({ type }) => type === "null");
        return isNullable && (value ?? null) === null
            ? null
            : conformToSchema(alternatives[0], value);
    }
    if (schema.type === "array") {
        const items = value ?? Array.from({ length: schema.minItems ?? 0 });
        return items.map(item => conformToSchema(schema.items, item));
    }
    if (schema.type === "object") {
        const entries = Object.entries(schema.properties ?? {})
            .filter(([name]) => schema.required?.includes(name) || value?.[name] !== undefined)
            .map(([name, property]) => [name, conformToSchema(property, value?.[name])]);
        return Object.fromEntries(entries);
    }
    return value ?? schema.const ?? schema.enum?.[0] ?? createScalar(schema);
};

/** Path parameters are written `{id}` in `key`, whatever the document names them. */
const describeOperation = (method, path, operation) => {
    const status = Object.keys(operation.responses).find(code => code.startsWith("2"));
    const [[contentType, { schema }]] = Object.entries(operation.responses[status].content);
    return {
        key: `${method} ${path.replace(/{\w+}/g, "{id}")}`,
        method,
        path,
        pattern: new RegExp(`^${path.replace(/{\w+}/g, "([^/]+)")}$`),
        isProtected: Boolean(operation.security),
        requestSchema: operation.requestBody?.content["application/json"]?.schema,
        status: Number(status),
        contentType,
        replySchema: schema,
    };
};

const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) =>
        describeOperation(method.toUpperCase(), path, operation),
    ),
);

const findOperation = (method, pathname) =>
    operations.find(operation => operation.method === method && operation.pattern.test(pathname));

module.exports = { SAMPLE_STRINGS, conformToSchema, findOperation, operations };
