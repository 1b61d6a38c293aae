import { useAccount } from "../Stores/ServicesContext";
import { useApiWrite } from "./useApiQuery";

/** @typedef {import("./schema").components["schemas"]["ImportResult"]} ImportResult */
/** @typedef {(kind: string, upload: {file, onUploadProgress}) => Promise<ImportResult>} Send */

/** @returns {Send} a function that checks a file and saves nothing */
export const usePreviewImport = () => {
    const { api } = useAccount();
    return (kind, upload) =>
        api.uploadFile(`/imports/${kind}`, { ...upload, params: { dryRun: true } });
};

/** @returns {Send} */
export const useApplyImport = () => {
    const sendWrite = useApiWrite();
    return (kind, upload) => sendWrite(api => api.uploadFile(`/imports/${kind}`, upload));
};
