const { randomBytes } = require("node:crypto");
const path = require("node:path");
const { ROOT_DIRECTORY, runCommand } = require("./processes");

const DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432";
const PYTHON_PATH = path.join(ROOT_DIRECTORY, "server/.venv/bin/python");

// The server's own driver is used, so the tests need neither psql nor a Node client.
const EXECUTE_SQL_SCRIPT = `
import json, os, sys, psycopg
from psycopg.rows import dict_row
with psycopg.connect(os.environ["DATABASE_URL"], autocommit=True, row_factory=dict_row) as db:
    cursor = db.execute(*json.load(sys.stdin))
    print(json.dumps(cursor.fetchall() if cursor.description else [], default=str))
`;

const getDatabaseUrl = name => {
    const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
    url.pathname = name;
    return url.href;
};

/** Runs one statement with `%s` placeholders and returns its rows as objects. */
const executeSql = async (databaseUrl, statement, parameters = null) =>
    JSON.parse(
        await runCommand(PYTHON_PATH, ["-c", EXECUTE_SQL_SCRIPT], {
            env: { DATABASE_URL: databaseUrl },
            input: JSON.stringify([statement, parameters]),
        }),
    );

/** Creates an empty database with a unique name on the PostgreSQL server of DATABASE_URL. */
const createDatabase = async () => {
    const name = `beatbook_test_${randomBytes(6).toString("hex")}`;
    const maintenanceUrl = getDatabaseUrl("postgres");
    await executeSql(maintenanceUrl, `CREATE DATABASE ${name}`);
    return {
        url: getDatabaseUrl(name),
        drop: () => executeSql(maintenanceUrl, `DROP DATABASE ${name} WITH (FORCE)`),
    };
};

module.exports = { PYTHON_PATH, createDatabase, executeSql };
