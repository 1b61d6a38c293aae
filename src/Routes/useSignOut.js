import useAsyncAction from "../Components/useAsyncAction";
import useErrorToast from "../Components/useErrorToast";
import useOverlay from "../Components/useOverlay";
import { formatCount } from "../Config/formatters";
import { useAccount, useServices } from "../Stores/ServicesContext";
import { useUploadCounts } from "../Stores/useSyncStatus";

const describeConsequences = ({ isOnDuty, cartLineCount, unsentCount }) =>
    [
        isOnDuty && "This ends your day.",
        cartLineCount > 0 && "Your cart has not been ordered and will be emptied.",
        unsentCount > 0 &&
            `${formatCount(unsentCount, "unsent item")} will wait on this phone until you sign in again.`,
        "You need a connection to sign in.",
    ]
        .filter(Boolean)
        .join(" ");

/** Returns `[signOut, isSigningOut]`. `signOut` first says what it will do, and asks. */
const useSignOut = () => {
    const services = useServices();
    const account = useAccount();
    const { unsentCount } = useUploadCounts();
    const { confirmAction } = useOverlay();
    const withErrorToast = useErrorToast();
    const [runSignOut, isSigningOut] = useAsyncAction(withErrorToast(services.signOut));

    const signOut = async () => {
        const message = describeConsequences({
            isOnDuty: account.getActiveSession() !== null,
            cartLineCount: account.orders.getCart().lines.length,
            unsentCount,
        });
        if (
            await confirmAction({
                title: "Sign out?",
                message,
                confirmLabel: "Sign out",
                isDestructive: true,
            })
        ) {
            await runSignOut();
        }
    };

    return [signOut, isSigningOut];
};

export default useSignOut;
