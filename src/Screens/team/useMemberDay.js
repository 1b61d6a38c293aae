import { useEffect, useRef } from "react";
import { useAttendance } from "../../Api/attendance";

/** Returns the attendance query of `member`, refetched whenever their live figures change. */
const useMemberDay = (member, date) => {
    const userId = member?.userId;
    const query = useAttendance({ userId, date }, { enabled: Boolean(member) });
    const { refetch } = query;
    const version = [
        member?.status,
        member?.lastSeenAt,
        member?.visitCount,
        member?.orderValue,
    ].join();
    const previous = useRef({ userId, version });

    useEffect(() => {
        if (userId === previous.current.userId && version !== previous.current.version) {
            refetch();
        }
        previous.current = { userId, version };
    }, [userId, version, refetch]);

    return query;
};

export default useMemberDay;
