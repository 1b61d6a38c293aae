import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useAccount } from "../Stores/ServicesContext";
import { useIsOnline } from "../Stores/useSyncStatus";

/**
 * Refetches a query that failed for lack of a connection as soon as the server answers again.
 * Returns `query`, with its error retained during that refetch: an intermittent connection would
 * otherwise alternate between the skeleton and the error. Retry still shows the skeleton.
 */
const useRefetchOnReconnect = query => {
    const isOnline = useIsOnline();
    const [failure, setFailure] = useState(null);
    const refetchIfFailed = useEffectEvent(() => {
        if (query.error?.code === "network_error" && !query.isFetching) {
            setFailure({ error: query.error, errorUpdatedAt: query.errorUpdatedAt });
            query.refetch();
        }
    });
    useEffect(() => {
        if (isOnline) {
            refetchIfFailed();
        }
    }, [isOnline]);

    const isRefetchingFailure = query.isPending && query.errorUpdatedAt === failure?.errorUpdatedAt;
    const refetch = () => {
        setFailure(null);
        return query.refetch();
    };
    return isRefetchingFailure ? { ...query, error: failure.error, refetch } : query;
};

/** Reads `GET path` under the key `[path, params]`, and again whenever its screen regains focus. */
export const useApiQuery = (path, params = {}, options = {}) => {
    const { api } = useAccount();
    const query = useQuery({
        queryKey: [path, params],
        queryFn: () => api.get(path, params),
        subscribed: useIsFocused(),
        ...options,
    });
    return useRefetchOnReconnect(query);
};

const flattenPages = ({ pages }) => pages.flatMap(page => page.items);

/** Like `useApiQuery`, for `{items, nextCursor}`. `data` is all loaded items; `loadMore` adds a page. */
export const usePagedQuery = (path, params = {}, options = {}) => {
    const { api } = useAccount();
    const query = useInfiniteQuery({
        queryKey: [path, params, "pages"],
        queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
        initialPageParam: undefined,
        getNextPageParam: page => page.nextCursor,
        select: flattenPages,
        subscribed: useIsFocused(),
        ...options,
    });
    const loadMore = () => {
        if (query.hasNextPage && !query.isFetching) {
            query.fetchNextPage();
        }
    };
    return { ...useRefetchOnReconnect(query), loadMore };
};

/**
 * Returns `sendWrite(request)` for online-only writes, where `request(api)` returns the promise of
 * the reply. Success refreshes the queries and the synced cache.
 */
export const useApiWrite = () => {
    const { api, sync } = useAccount();
    const queryClient = useQueryClient();

    return async request => {
        const reply = await request(api);
        queryClient.invalidateQueries();
        sync.synchronize();
        return reply;
    };
};
