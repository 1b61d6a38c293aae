import CacheState from "../CacheState";
import EmptyState from "../EmptyState";
import Screen from "../Screen";

const MissingCustomerScreen = () => (
    <Screen title="Customer">
        <CacheState collection="customers" skeleton="card">
            <EmptyState
                icon="user-x"
                title="This customer isn't in your territories"
                message="They may have moved to a colleague. Ask your head."
            />
        </CacheState>
    </Screen>
);

export default MissingCustomerScreen;
