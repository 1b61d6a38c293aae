import Banner from "./Banner";
import Skeleton from "./Skeleton";

/** Ends a paged list: a skeleton while the next page loads, or Retry when loading has failed. */
const PageFooter = ({ query }) => {
    if (query.isFetchingNextPage) {
        return <Skeleton count={1} />;
    }
    const retryLoading = () => (query.isFetchNextPageError ? query.loadMore() : query.refetch());
    return query.error ? (
        <Banner
            tone="warning"
            message="This list may be incomplete."
            action={{ label: "Retry", onPress: retryLoading }}
        />
    ) : null;
};

export default PageFooter;
