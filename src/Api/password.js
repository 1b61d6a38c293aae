import { useApiWrite } from "./useApiQuery";

/** @returns {(body: {currentPassword: string, newPassword: string}) => Promise<object>} */
export const useChangePassword = () => {
    const sendWrite = useApiWrite();
    return body => sendWrite(api => api.post("/auth/password", body));
};
