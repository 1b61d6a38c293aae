import CacheState from "../../Components/CacheState";
import EmptyState from "../../Components/EmptyState";
import Screen from "../../Components/Screen";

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
