import { useApiQuery, useApiWrite, usePagedQuery } from "./useApiQuery";

/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {"users" | "territories" | "customers" | "categories" | "items"} Resource */

const joinPages = ({ pages }) => ({
    records: pages.flatMap(page => page.items),
    totalCount: pages[0].totalCount,
});

/**
 * `data` is `{records, totalCount}`. `params` holds `search` and the resource's filters.
 * @param {Resource} resource
 */
export const useResourceList = (resource, params) =>
    usePagedQuery(`/${resource}`, params, { select: joinPages });

/** @param {Resource} resource */
export const useResourceRecord = (resource, id) => useApiQuery(`/${resource}/${id}`);

/**
 * Returns `saveRecord(id, fields)`, which creates the record when `id` is undefined.
 * @param {Resource} resource
 */
export const useSaveRecord = resource => {
    const sendWrite = useApiWrite();
    return (id, fields) =>
        sendWrite(api =>
            id ? api.patch(`/${resource}/${id}`, fields) : api.post(`/${resource}`, fields),
        );
};

/** `data` is the number of active users whose supervisor is `supervisorId`. */
export const useTeamSize = supervisorId =>
    useApiQuery(
        "/users",
        { supervisorId, active: true, limit: 1 },
        { enabled: supervisorId !== undefined, select: page => page.totalCount },
    );

/** @returns {(userId: string) => Promise<Schemas["UserWithPassword"]>} */
export const useResetPassword = () => {
    const sendWrite = useApiWrite();
    return userId => sendWrite(api => api.post(`/users/${userId}/reset-password`));
};
