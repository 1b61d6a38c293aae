import { useEffect, useState } from "react";
import Banner from "../../Components/Banner";
import ErrorState from "../../Components/ErrorState";
import Screen from "../../Components/Screen";
import Skeleton from "../../Components/Skeleton";
import useErrorToast from "../../Components/useErrorToast";
import { getErrorMessage } from "../../Config/errorMessages";
import { needsCheckInReason } from "../../Domain/geo";
import { useAccount } from "../../Stores/ServicesContext";
import CheckInReasonForm from "./CheckInReasonForm";

const LOCATING = { step: "LOCATING" };

/** Finds the position and checks in, without a further tap unless the check-in needs a reason. */
const AutomaticCheckIn = ({ customer, stopId, ...screenProps }) => {
    const { positionSource, visits } = useAccount();
    const withErrorToast = useErrorToast();
    const [target] = useState({ customer, stopId });
    const [{ step, position, error }, setState] = useState(LOCATING);

    useEffect(() => {
        let isCancelled = false;
        const attemptCheckIn = async () => {
            const foundPosition = await positionSource.findPosition();
            if (isCancelled) {
                return;
            }
            if (needsCheckInReason(foundPosition, target.customer)) {
                setState({ step: "NEEDS_REASON", position: foundPosition });
            } else {
                await visits.checkIn({ ...target, position: foundPosition });
            }
        };
        if (step === "LOCATING") {
            attemptCheckIn().catch(checkInError =>
                setState({ step: "FAILED", error: checkInError }),
            );
        }
        return () => {
            isCancelled = true;
        };
    }, [step, target, positionSource, visits]);

    const retryCheckIn = () => setState(LOCATING);

    if (step === "NEEDS_REASON") {
        return (
            <CheckInReasonForm
                {...screenProps}
                customer={target.customer}
                position={position}
                onSubmit={withErrorToast(offSiteReason =>
                    visits.checkIn({ ...target, position, offSiteReason }),
                )}
                onRetry={retryCheckIn}
            />
        );
    }
    return (
        <Screen {...screenProps}>
            {step === "FAILED" ? (
                <ErrorState
                    title="Couldn't check in"
                    message={getErrorMessage(error)}
                    onRetry={retryCheckIn}
                />
            ) : (
                <>
                    <Banner
                        icon="crosshair"
                        title="Finding your position"
                        message="This can take up to 20 seconds indoors."
                    />
                    <Skeleton variant="card" />
                </>
            )}
        </Screen>
    );
};

export default AutomaticCheckIn;
