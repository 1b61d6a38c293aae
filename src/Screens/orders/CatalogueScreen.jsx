import { useMemo, useState } from "react";
import Banner from "../../Components/Banner";
import CacheState from "../../Components/CacheState";
import CardList from "../../Components/CardList";
import EmptyState from "../../Components/EmptyState";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import SearchField from "../../Components/SearchField";
import { useAccount } from "../../Stores/ServicesContext";
import { useEarlierOrders } from "../../Stores/useCustomerHistory";
import { useOpenVisit } from "../../Stores/useDuty";
import { useItemSearch } from "../../Stores/useItemSearch";
import CartBar from "./CartBar";
import CategoryFilter from "./CategoryFilter";
import ItemRow from "./ItemRow";

/** Returns the quantity of each item in the latest order that had it. */
const useLastQuantities = visit => {
    const orders = useEarlierOrders(visit);
    return useMemo(
        () => new Map(orders.flatMap(({ lines }) => lines.map(({ itemId, qty }) => [itemId, qty]))),
        [orders],
    );
};

const CatalogueScreen = ({ navigation }) => {
    const { scheduler } = useAccount();
    const visit = useOpenVisit();
    const [query, setQuery] = useState("");
    const [categoryId, setCategoryId] = useState(null);
    const items = useItemSearch(query, categoryId);
    const lastQuantities = useLastQuantities(visit);
    const isFiltered = query !== "" || categoryId !== null;

    const noMatchAction = categoryId
        ? { label: "Search all items", onPress: () => setCategoryId(null) }
        : { label: "Clear search", onPress: () => setQuery("") };

    const emptyState = isFiltered ? (
        <EmptyState
            icon="search"
            title="No items match"
            message="Try another name or code."
            action={noMatchAction}
        />
    ) : (
        <EmptyState
            icon="package"
            title="No items yet"
            message="Your administrator adds the company's items."
            action={{ label: "Check again", onPress: scheduler.refresh }}
        />
    );

    const listHeader = (
        <>
            {!visit && (
                <Banner
                    message="Check in at a customer to take an order."
                    action={{ label: "Beat plan", onPress: () => navigation.navigate("BeatPlan") }}
                />
            )}
            <CategoryFilter
                selectedId={categoryId}
                itemCount={items.length}
                onSelect={setCategoryId}
            />
        </>
    );

    return (
        <Screen
            title={visit ? "Take order" : "Catalogue"}
            subtitle={visit?.customerName}
            isScrollable={false}
            header={
                <SearchField
                    placeholder="Search by item name or code"
                    value={query}
                    onChangeText={setQuery}
                />
            }
            banner={<OfflineBanner />}
            footer={
                visit && (
                    <CartBar
                        icon="shopping-cart"
                        label="Review order"
                        onPress={() => navigation.navigate("Cart", undefined, { pop: true })}
                    />
                )
            }
        >
            <CacheState collection="items" isPadded>
                <CardList
                    data={items}
                    renderItem={({ item }) => (
                        <ItemRow
                            item={item}
                            lastQuantity={lastQuantities.get(item.id)}
                            canOrder={visit !== null}
                        />
                    )}
                    header={(isFiltered || items.length > 0) && listHeader}
                    empty={emptyState}
                    onRefresh={scheduler.refresh}
                />
            </CacheState>
        </Screen>
    );
};

export default CatalogueScreen;
