import { joinDetails } from "../../Config/formatters";
import { CUSTOMER_TYPE_LABELS } from "../../Config/labels";
import { useRecord } from "../../Stores/useRecords";

/** Returns "Retailer · Jayanagar". */
const useCustomerSubtitle = customer =>
    joinDetails(
        CUSTOMER_TYPE_LABELS[customer.type],
        useRecord("territories", customer.territoryId)?.name,
    );

export default useCustomerSubtitle;
