import { useEffect, useState } from "react";
import { SECOND_MS } from "../Config/constants";
import { toDate } from "../Domain/dates";

/** Returns the current time in milliseconds, and renders again every `intervalMs`. */
export const useNow = (intervalMs = 15 * SECOND_MS) => {
    const [, setTickCount] = useState(0);
    useEffect(() => {
        const timer = setInterval(() => setTickCount(count => count + 1), intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs]);
    return Date.now();
};

/** Returns the company's current date, and follows it across midnight. */
export const useToday = () => toDate(useNow());
