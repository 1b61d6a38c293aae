const moment = require("moment-timezone");

const { company, customers } = require("./company");

/** An error reply in the API's format. */
class ApiError extends Error {
    constructor(status, code, message) {
        super(message);
        Object.assign(this, { status, code });
    }
}

const toCompanyMoment = instant => moment.tz(instant ?? Date.now(), company.timeZone);

const toCompanyDate = instant => toCompanyMoment(instant).format("YYYY-MM-DD");

const sumAmounts = amounts =>
    (amounts.reduce((sum, amount) => sum + Math.round(100 * amount), 0) / 100).toFixed(2);

/** Holds records by collection name and ID. */
const createState = () => {
    const collections = { customers: new Map(customers.map(customer => [customer.id, customer])) };
    const getCollection = name => (collections[name] ??= new Map());
    const getAll = name => [...getCollection(name).values()];

    return {
        getAll,
        getOwn: (name, userId) => getAll(name).filter(record => record.userId === userId),
        find: (name, id) => getCollection(name).get(id),
        save: (name, record) => getCollection(name).set(record.id, record).get(record.id),
    };
};

module.exports = { ApiError, createState, sumAmounts, toCompanyDate, toCompanyMoment };
