// The demo logins, the demo executive's customers and the whole catalogue, from the seed's files.
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const path = require("node:path");

const logins = require("../seed/logins.json");

const AREA = "Jayanagar";
const STOPS_PER_PLAN = 10;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const deriveId = key =>
    createHash("sha256")
        .update(key)
        .digest("hex")
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");

const readRows = fileName => {
    const text = readFileSync(path.join(__dirname, "../seed/data", fileName), "utf8");
    const [header, ...rows] = text
        .split(/\r?\n/)
        .filter(Boolean)
        .map(line => line.split("\t"));
    return rows.map(row =>
        Object.fromEntries(header.map((name, index) => [name, row[index] || null])),
    );
};

/** Returns one node per distinct name in `[name, parentName]` pairs. */
const createTree = pairs =>
    [...new Map(pairs)].map(([name, parentName]) => ({
        id: deriveId(name),
        name,
        parentId: parentName && deriveId(parentName),
    }));

const customerRows = readRows("customers.tsv").filter(row => row.area === AREA);
const itemRows = readRows("items.tsv");

// Each login reports to the next one.
const users = logins.map(({ identifier, name, role }, index) => ({
    id: deriveId(name),
    employeeCode: identifier,
    name,
    role,
    supervisorId: logins[index + 1] && deriveId(logins[index + 1].name),
    supervisorName: logins[index + 1]?.name,
    territoryIds: [deriveId(AREA)],
    active: true,
}));

const customers = customerRows.map(row => ({
    ...row,
    id: deriveId(row.code),
    territoryId: deriveId(row.locality),
    lat: row.lat && Number(row.lat),
    lng: row.lng && Number(row.lng),
    active: true,
}));

const plans = WEEKDAYS.map(weekday => ({
    id: deriveId(`plan ${weekday}`),
    userId: users[0].id,
    kind: "WEEKLY",
    weekday,
    validFrom: "2020-01-01",
    stops: customers
        .slice(2 * (weekday - 1))
        .slice(0, STOPS_PER_PLAN)
        .map((customer, index) => ({
            id: deriveId(`stop ${weekday} ${index}`),
            customerId: customer.id,
            seq: index + 1,
        })),
}));

module.exports = {
    company: { name: "Kaveri Consumer Products", timeZone: "Asia/Kolkata", currency: "INR" },
    logins,
    users,
    customers,
    plans,
    territories: createTree([[AREA, null], ...customerRows.map(row => [row.locality, AREA])]),
    categories: createTree(
        itemRows.flatMap(row => [
            [row.category, null],
            [row.sub_category, row.category],
        ]),
    ),
    items: itemRows.map(row => ({
        ...row,
        id: deriveId(row.code),
        subCategoryId: deriveId(row.sub_category),
        active: true,
    })),
};
