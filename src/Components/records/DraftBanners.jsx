import { useNavigation } from "@react-navigation/native";
import { useRecordsById } from "../../Stores/useRecords";
import Banner from "../Banner";

/** Offers to continue each of `drafts`, which belong to the form of `type`. */
const DraftBanners = ({ type, drafts }) => {
    const navigation = useNavigation();
    const customersById = useRecordsById("customers");

    return drafts.map(({ recordId, customerId, values }) => {
        const customer = customersById.get(values.customerId);
        return (
            <Banner
                key={recordId}
                icon="edit-3"
                title="Unfinished draft"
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
