import { v4 as createId } from "uuid";
import { AppError } from "../../Api/errors";
import { MAX_CLOCK_SKEW_MS } from "../../Config/constants";
import { getNowIso, getToday, toDate } from "../../Domain/dates";
import { isSessionOpen } from "../../Domain/duty";
import { serializeCalls } from "../storage/serialExecutor";

/** The draft that names the session which this phone started. */
const OWN_SESSION_KEY = "dutySessionId";
export const DUTY_PERMISSIONS = ["location", "backgroundLocation"];

/** Resolves with the name of a permission that duty needs and lacks, or with null. */
export const findMissingDutyPermission = async permissions => {
    for (const name of DUTY_PERMISSIONS) {
        if ((await permissions.getStatus(name)) !== "granted") {
            return name;
        }
    }
    return null;
};

/** Returns the open session that this phone started, or null. */
export const findActiveSession = ({ records, drafts }) => {
    const sessionId = drafts.get(OWN_SESSION_KEY);
    const session = records.getAll("dutySessions").find(({ id }) => id === sessionId);
    return session && isSessionOpen(session, Date.now()) ? session : null;
};

/** Starts and ends the working day, and files its report. */
export const createDuty = ({ platform, api, records, drafts, uploadQueue, tracker, visits }) => {
    const assertLocationAvailable = async () => {
        const permission = await findMissingDutyPermission(platform.permissions);
        if (permission !== null) {
            throw new AppError("permission_required", `permission=${permission} is not granted`);
        }
        if (!(await platform.location.isLocationEnabled())) {
            throw new AppError("location_disabled", "the location service is switched off");
        }
    };

    /** Passes when the server does not answer promptly, so that a day can start offline. */
    const assertClockCorrect = async () => {
        const health = await api.fetchHealth();
        const skewMs = health ? Math.abs(Date.now() - Date.parse(health.serverTime)) : 0;
        if (skewMs > MAX_CLOCK_SKEW_MS) {
            throw new AppError("clock_skew", `skew_ms=${skewMs} exceeds ${MAX_CLOCK_SKEW_MS}`);
        }
    };

    const startDay = async () => {
        await assertLocationAvailable();
        await assertClockCorrect();
        if (findActiveSession({ records, drafts }) !== null) {
            return;
        }
        const body = { id: createId(), startAt: getNowIso() };
        if (!isSessionOpen(body, Date.now())) {
            throw new AppError("day_closed", `startAt=${body.startAt} is after the 23:59 close`);
        }
        await drafts.save(OWN_SESSION_KEY, body.id);
        await uploadQueue.enqueue({
            kind: "dutyStart",
            recordId: body.id,
            body,
            record: { ...body, date: toDate(body.startAt), endAt: null, distanceKm: 0 },
        });
        await tracker.updateTracking();
    };

    const createEndDayWrites = () => {
        const session = findActiveSession({ records, drafts });
        if (session === null) {
            return [];
        }
        const checkOutWrites = visits.createCheckOutWrites();
        const body = { endAt: getNowIso() };
        return [...checkOutWrites, { kind: "dutyEnd", recordId: session.id, body, record: body }];
    };

    /** Checks out of the open visit and ends duty, if there is either. */
    const endDay = async () => {
        const writes = createEndDayWrites();
        if (writes.length > 0) {
            await uploadQueue.enqueue(...writes);
            await tracker.updateTracking();
        }
    };

    /** Files a day report. Today's end-of-day report also ends duty, in the same storage write. */
    const submitReport = async ({ date, kind, nonVisitReason = null, notes }) => {
        const endDayWrites = kind === "EOD" && date === getToday() ? createEndDayWrites() : [];
        const body = {
            id: createId(),
            date,
            kind,
            nonVisitReason,
            notes,
            submittedAt: getNowIso(),
        };
        await uploadQueue.enqueue(...endDayWrites, {
            kind: "report",
            recordId: body.id,
            body,
            record: body,
        });
        await tracker.updateTracking();
    };

    return { startDay: serializeCalls(startDay), endDay, submitReport };
};
