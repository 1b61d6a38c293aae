const PASSWORD = "test-password";
/** The hash of PASSWORD at bcrypt's lowest cost. The default cost would dominate the run time. */
const PASSWORD_HASH =
    "$bcrypt-sha256$v=2,t=2b,r=4$23K/LavSAf8lgFoJtDPmq.$ClMcyxSdg1y9HWG8MjKogqwQIPQm5sK";

const INSERT_EXECUTIVES = `
WITH executives AS (
    INSERT INTO users (id, auth_id, employee_code, name, role, password_hash, supervisor_id)
    SELECT gen_random_uuid(), gen_random_uuid(), label, label, 'SE', %s, %s::uuid
    FROM unnest(%s::text[]) AS label
    RETURNING id
)
INSERT INTO user_territories (user_id, territory_id) SELECT id, %s::uuid FROM executives`;

/** Adds one executive to `company`'s team for each of `labels`, which is their code and name. */
export const createExecutives = ({ server, head }, { labels, territory }) =>
    server.executeSql(INSERT_EXECUTIVES, [PASSWORD_HASH, head.id, labels, territory.id]);

export const getLogin = label => ({ identifier: label, password: PASSWORD });
