import { useApiQuery } from "./useApiQuery";

/** @typedef {import("./schema").components["schemas"]["AttendanceRead"]} Attendance */

/** `data` is the `Attendance` of `userId` on `date`. */
export const useAttendance = ({ userId, date }, options) =>
    useApiQuery("/attendance", { userId, date }, options);
