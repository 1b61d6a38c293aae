import { useApiQuery, useApiWrite } from "./useApiQuery";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** `data` is a {@link Schemas["TeamTargets"]}. */
export const useTeamTargets = month => useApiQuery("/targets/team", { month });

/** @returns {(targets: Schemas["TargetWrite"][]) => Promise} */
export const useSaveTargets = () => {
    const sendWrite = useApiWrite();
    return targets => sendWrite(api => api.put("/targets/batch", { targets }));
};
