import { useStore } from "zustand";
import { useAccount } from "./ServicesContext";

/** Returns the value that `drafts.save(key, value)` stored, or undefined. */
export const useDraft = key => useStore(useAccount().drafts.store, drafts => drafts[key]);
