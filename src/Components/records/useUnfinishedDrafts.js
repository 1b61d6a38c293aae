import { useIsFocused } from "@react-navigation/native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { isUnfinishedDraft } from "../../Services/records/fieldRecords";
import { useAccount } from "../../Stores/ServicesContext";

/** Returns none while a form covers the screen, which then does not render on each keystroke. */
const useUnfinishedDrafts = kind => {
    const account = useAccount();
    const isFocused = useIsFocused();
    const isListed = draft =>
        isFocused && draft?.kind === kind && isUnfinishedDraft(account, draft);
    return useStore(
        account.drafts.store,
        useShallow(drafts => Object.values(drafts).filter(isListed)),
    );
};

export default useUnfinishedDrafts;
