import { RefreshControl } from "react-native";
import { colors } from "../Config/theme";
import useAsyncAction from "./useAsyncAction";

/** Returns a `refreshControl` element that spins until the promise of `onRefresh` settles. */
const useRefreshControl = onRefresh => {
    const [refreshContent, isRefreshing] = useAsyncAction(onRefresh);

    return onRefresh ? (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshContent}
            colors={[colors.primary]}
            tintColor={colors.primary}
        />
    ) : undefined;
};

export default useRefreshControl;
