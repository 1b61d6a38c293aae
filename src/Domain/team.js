import { STALE_MARKER_AGE_MS } from "../Config/constants";
import { getHour } from "./dates";
import { hasCoordinates } from "./geo";
import { parseMoney } from "./money";

const WORKDAY_START_HOUR = 9;
const WORKDAY_END_HOUR = 18;
/** The share of a plan by which a person may trail an even pace without being behind. */
const PACE_TOLERANCE = 0.15;
const STATUS_RANKS = { IN_VISIT: 0, ON_DUTY: 0, NOT_STARTED: 1, ENDED: 2, ON_LEAVE: 3 };

/** Compares the share of planned stops visited with the share of the working day that has passed. */
export const isBehindPlan = ({ startAt, visitedStopCount, plannedStopCount }, now) => {
    const elapsedShare = Math.min(
        (getHour(now) - WORKDAY_START_HOUR) / (WORKDAY_END_HOUR - WORKDAY_START_HOUR),
        1,
    );
    return (
        Boolean(startAt) && visitedStopCount < plannedStopCount * (elapsedShare - PACE_TOLERANCE)
    );
};

const isPositionStale = (entry, position, now) =>
    position.isStale || now - Date.parse(entry.lastSeenAt) > STALE_MARKER_AGE_MS;

/** Joins the roster with the positions as of `now`, the people on duty first. */
export const buildTeamMembers = ({ roster, members }, now) => {
    const positions = new Map(members.map(position => [position.userId, position]));
    return roster
        .map(entry => {
            const position = positions.get(entry.userId);

            return {
                ...entry,
                orderValue: parseMoney(entry.orderValue),
                isOnDuty: position !== undefined,
                position: hasCoordinates(position)
                    ? { lat: position.lat, lng: position.lng }
                    : null,
                isStale: position !== undefined && isPositionStale(entry, position, now),
                isLocationOff: position?.isLocationOff ?? false,
                isBehind: isBehindPlan(entry, now),
            };
        })
        .sort((first, second) => STATUS_RANKS[first.status] - STATUS_RANKS[second.status]);
};

/** Returns the team's sums, with `orderValue` in minor units. */
export const sumTeamFigures = members =>
    Object.fromEntries(
        ["visitCount", "plannedStopCount", "orderCount", "orderValue"].map(name => [
            name,
            members.reduce((sum, member) => sum + member[name], 0),
        ]),
    );
