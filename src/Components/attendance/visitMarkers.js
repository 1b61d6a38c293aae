import { colors } from "../../Config/theme";
import { numberVisits } from "../../Domain/attendance";

/** Returns a numbered map marker for each visit of `day` whose check-in has a position. */
export const buildVisitMarkers = day =>
    numberVisits(day)
        .filter(visit => Number.isFinite(visit.checkInLat))
        .map(visit => ({
            id: visit.id,
            lat: visit.checkInLat,
            lng: visit.checkInLng,
            kind: "visit",
            label: String(visit.number),
            color: visit.flags?.includes("OFF_SITE") ? colors.warning : colors.success,
            title: `Visit ${visit.number}: ${visit.customerName}`,
        }));
