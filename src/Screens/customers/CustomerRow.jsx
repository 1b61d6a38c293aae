import { useNavigation } from "@react-navigation/native";
import Avatar from "../../Components/Avatar";
import useCustomerSubtitle from "../../Components/customers/useCustomerSubtitle";
import ListRow from "../../Components/ListRow";
import UploadChip from "../../Components/UploadChip";
import { joinDetails } from "../../Config/formatters";

const TYPE_TONES = { RETAILER: "blue", DISTRIBUTOR: "violet", DEALER: "cyan" };

const CustomerRow = ({ customer, subtitle }) => {
    const navigation = useNavigation();
    const defaultSubtitle = joinDetails(useCustomerSubtitle(customer), customer.code);

    return (
        <ListRow
            leading={<Avatar name={customer.name} tone={TYPE_TONES[customer.type]} />}
            title={customer.name}
            subtitle={subtitle ?? defaultSubtitle}
            trailing={customer.uploadStatus && <UploadChip uploadStatus={customer.uploadStatus} />}
            onPress={() => navigation.navigate("CustomerDetail", { customerId: customer.id })}
        />
    );
};

export default CustomerRow;
