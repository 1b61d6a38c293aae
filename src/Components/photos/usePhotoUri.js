import { useQuery } from "@tanstack/react-query";
import { SECOND_MS } from "../../Config/constants";
import { loadPhotoUri } from "../../Services/records/photos";
import { useAccount } from "../../Stores/ServicesContext";

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

const getRetryInterval = ({ state }) => state.error?.code === "network_error" && RETRY_INTERVAL_MS;

/** Returns a query whose `data` is a local URI of the photo at `url`. */
const usePhotoUri = url => {
    const account = useAccount();
    return useQuery({
        queryKey: ["photo", url],
        queryFn: () => loadPhotoUri(account, url),
        // A URI is not kept, because its file is deleted when the photo has been uploaded.
        gcTime: 0,
        refetchInterval: getRetryInterval,
    });
};

export default usePhotoUri;
