import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useResourceList } from "../../Api/administration";
import CardList from "../../Components/CardList";
import FilterChips from "../../Components/FilterChips";
import ListRow from "../../Components/ListRow";
import LoadState from "../../Components/LoadState";
import PageFooter from "../../Components/PageFooter";
import SectionTitle from "../../Components/SectionTitle";
import useDebouncedValue from "../../Components/useDebouncedValue";
import { formatCount } from "../../Config/formatters";
import AdminListEmptyState from "./AdminListEmptyState";
import AdminListFrame from "./AdminListFrame";

const SEARCH_DELAY_MS = 250;
const ALL_FILTER = { label: "All", params: {} };
const NO_RESULT = { records: [], totalCount: 0 };

/**
 * A list that the server searches and pages. `filters` is `[{label, params}]`, and
 * `getRowProps(record)` returns the props of the record's `ListRow`.
 */
const PagedListScreen = ({ resource, filters, getRowProps }) => {
    const navigation = useNavigation();
    const [search, setSearch] = useState("");
    const [filterIndex, setFilterIndex] = useState(0);
    const allFilters = [ALL_FILTER, ...filters];
    const appliedSearch = useDebouncedValue(search.trim(), SEARCH_DELAY_MS);
    const params = { search: appliedSearch, ...allFilters[filterIndex].params };
    const query = useResourceList(resource.name, params);
    const { records, totalCount } = query.data ?? NO_RESULT;

    const clearFilters = () => {
        setSearch("");
        setFilterIndex(0);
    };

    const renderRow = ({ item: record }) => (
        <ListRow
            title={record.name}
            onPress={() =>
                navigation.navigate(resource.formRoute, { [resource.idParameter]: record.id })
            }
            {...getRowProps(record)}
        />
    );

    const header = (
        <>
            <FilterChips
                options={allFilters.map(({ label }, value) => ({ label, value }))}
                value={filterIndex}
                onChange={setFilterIndex}
            />
            {totalCount > 0 && <SectionTitle title={formatCount(totalCount, resource.noun)} />}
        </>
    );
    const empty = query.data ? (
        <AdminListEmptyState
            resource={resource}
            isFiltered={appliedSearch !== "" || filterIndex > 0}
            onClearFilters={clearFilters}
        />
    ) : (
        <LoadState error={query.error} onRetry={() => query.refetch()} />
    );

    return (
        <AdminListFrame {...{ resource, search, query }} onSearchChange={setSearch}>
            <CardList
                // A new search remounts the list, which returns it to the first match.
                key={appliedSearch}
                data={records}
                renderItem={renderRow}
                header={header}
                empty={empty}
                footer={query.hasNextPage && <PageFooter query={query} />}
                onRefresh={() => query.refetch()}
                onEndReached={query.loadMore}
            />
        </AdminListFrame>
    );
};

export default PagedListScreen;
