import { useNavigation } from "@react-navigation/native";
import { useRecordsById } from "../../Stores/useRecords";
import Banner from "../Banner";
import useUnfinishedDrafts from "./useUnfinishedDrafts";

/** Offers to continue each unfinished draft of the form of `type`. */
const DraftBanners = ({ type, title }) => {
    const navigation = useNavigation();
    const drafts = useUnfinishedDrafts(type.kind);
    const customersById = useRecordsById("customers");

    return drafts.map(({ recordId, customerId, values }) => {
        const customer = customersById.get(values.customerId);
        return (
            <Banner
                key={recordId}
                icon="edit-3"
                title={title}
                message={customer?.name ?? "Saved on this phone"}
                action={{
                    label: "Continue",
                    onPress: () => navigation.navigate(type.formRoute, { customerId }),
                }}
            />
        );
    });
};

export default DraftBanners;
