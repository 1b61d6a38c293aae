import LoadState from "./LoadState";

/** Calls `children(data)` once `query` has data, including an older copy after a failed refetch. */
const QueryState = ({ query, children, ...loadStateProps }) =>
    query.data === undefined ? (
        <LoadState error={query.error} onRetry={() => query.refetch()} {...loadStateProps} />
    ) : (
        children(query.data)
    );

export default QueryState;
