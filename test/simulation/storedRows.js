// A user's name is the label of their day. An outlet's name starts with that label.
const SELECT_ROWS = `
SELECT users.name AS label, line FROM (
    SELECT user_id, format('session ended=%%s flags=%%s', (end_at = reported_end_at)::text, flags)
    FROM duty_sessions
    UNION ALL
    SELECT user_id, format('ping lat=%%s', lat)
    FROM location_pings JOIN duty_sessions ON duty_sessions.id = session_id
    UNION ALL
    SELECT user_id, format('visit %%s at=%%s %%s %%s flags=%%s', off_site_reason, name, outcome,
        discussion, array_remove(flags::text[], 'OFF_SITE'))
    FROM visits JOIN customers ON customers.id = customer_id
    UNION ALL
    SELECT orders.user_id, format('order %%s visit=%%s %%s total=%%s lines=%%s', remarks,
        off_site_reason, status, (total * 100)::bigint,
        (SELECT count(*) FROM order_lines WHERE order_id = orders.id))
    FROM orders JOIN visits ON visits.id = visit_id
    UNION ALL
    SELECT user_id, format('feedback %%s', text) FROM feedback
    UNION ALL
    SELECT owner_id, format('photo of %%s', text)
    FROM media LEFT JOIN feedback ON feedback.user_id = owner_id AND media.id = ANY(photo_ids)
    UNION ALL
    SELECT user_id, format('report %%s', notes) FROM day_reports
    UNION ALL
    SELECT users.id, format('outlet %%s', customers.name)
    FROM customers JOIN users ON users.name = split_part(customers.name, '#', 1)
) AS stored (user_id, line) JOIN users ON users.id = user_id
WHERE users.name = ANY(%s)`;

const countOccurrences = (rows, row) => rows.filter(other => other === row).length;

const compareRows = ({ expectedRows, optionalRows }, storedRows) =>
    [...new Set([...expectedRows, ...storedRows])].flatMap(row => {
        const storedCount = countOccurrences(storedRows, row);
        const expectedCount = optionalRows.has(row) ? 1 : countOccurrences(expectedRows, row);
        const type = storedCount < expectedCount ? "missing" : "surplus";
        const detail = `${row}: stored=${storedCount} expected=${expectedCount}`;
        return storedCount === expectedCount ? [] : [{ type, detail }];
    });

/** Reads each record of `days` from the database as one line, and returns the differences. */
export const findRowViolations = async (server, days) => {
    const rows = await server.executeSql(SELECT_ROWS, [days.map(({ label }) => label)]);
    return days.flatMap(({ label, plan }) => {
        const storedRows = rows.filter(row => row.label === label).map(({ line }) => line);
        return compareRows(plan, storedRows).map(violation => ({ label, ...violation }));
    });
};
