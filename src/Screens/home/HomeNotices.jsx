import { useNavigation } from "@react-navigation/native";
import Banner from "../../Components/Banner";
import OfflineBanner from "../../Components/OfflineBanner";
import DraftBanners from "../../Components/records/DraftBanners";
import { RECORD_TYPES } from "../../Components/records/recordTypes";
import { useUnplacedCarts } from "../../Stores/useCart";
import { useTrackerState } from "../../Stores/useDuty";
import { useProfile } from "../../Stores/useRecords";
import { useUploadCounts } from "../../Stores/useSyncStatus";
import UnplacedCartNotice from "./UnplacedCartNotice";

/** Whatever needs the user's action, each with a link to the screen that resolves it. */
const HomeNotices = () => {
    const navigation = useNavigation();
    const { user } = useProfile();
    const { isLocationOff, error: trackingError } = useTrackerState();
    const { hasFailedUploads } = useUploadCounts();
    const unplacedCarts = useUnplacedCarts();
    const createAction = (label, route) => ({ label, onPress: () => navigation.navigate(route) });

    return (
        <>
            {hasFailedUploads && (
                <Banner
                    tone="error"
                    message="Some of your work wasn't accepted."
                    action={createAction("Review", "Uploads")}
                />
            )}
            {(isLocationOff || trackingError) && (
                <Banner
                    tone="warning"
                    message={`${isLocationOff ? "Location is off" : "Tracking has a problem"}, so your route isn't being recorded.`}
                    action={createAction("Fix", "TrackingStatus")}
                />
            )}
            {unplacedCarts.map(cart => (
                <UnplacedCartNotice key={cart.customerId} cart={cart} />
            ))}
            {RECORD_TYPES.map(type => (
                <DraftBanners
                    key={type.kind}
                    type={type}
                    title={`Unfinished ${type.title.toLowerCase()}`}
                />
            ))}
            <OfflineBanner variant="inline" />
            {user.mustChangePassword && (
                <Banner
                    icon="lock"
                    message="You're using an issued password. Choose your own."
                    action={createAction("Change", "ChangePassword")}
                />
            )}
        </>
    );
};

export default HomeNotices;
