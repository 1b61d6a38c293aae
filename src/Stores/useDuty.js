import { useStore } from "zustand";
import { findOpenVisit } from "../Domain/duty";
import { useAccount } from "./ServicesContext";
import { useRecords } from "./useRecords";

/** Returns `{session, lastPing, isLocationOff, error}`. */
export const useTrackerState = () => useStore(useAccount().tracker.store);

/** Returns the open duty session that this phone tracks, or null. */
export const useActiveSession = () => useStore(useAccount().tracker.store, state => state.session);

export const useOpenVisit = () => findOpenVisit(useRecords("visits"), useActiveSession());

/** Returns the position of the last ping: it changes every 100 m or 2 minutes, and only on duty. */
export const useLastPing = () => useStore(useAccount().tracker.store, state => state.lastPing);
