import ErrorState from "../../Components/ErrorState";
import { getErrorMessage } from "../../Config/errorMessages";
import { useServices } from "../../Stores/ServicesContext";
import BrandFrame from "./BrandFrame";

/** Shows while the stored account opens, and says why when it cannot. */
const LaunchScreen = ({ error }) => {
    const { restoreAccount } = useServices();

    return (
        <BrandFrame>
            {error && (
                <ErrorState
                    isCompact
                    title="Couldn't open your saved work"
                    message={getErrorMessage(error)}
                    onRetry={restoreAccount}
                />
            )}
        </BrandFrame>
    );
};

export default LaunchScreen;
