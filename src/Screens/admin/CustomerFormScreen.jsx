import Card from "../../Components/Card";
import ChoiceField from "../../Components/ChoiceField";
import SelectField from "../../Components/SelectField";
import SwitchField from "../../Components/SwitchField";
import TextField from "../../Components/TextField";
import { MAX_ADDRESS_LENGTH, MAX_PHONE_LENGTH } from "../../Config/constants";
import { CUSTOMER_TYPE_LABELS, toOptions } from "../../Config/labels";
import {
    CUSTOMER_SCHEMA,
    toCustomerRequest,
    toCustomerValues,
} from "../../Domain/forms/customerForm";
import AdminFormFrame from "./AdminFormFrame";
import { CodeField, NameField } from "./IdentityFields";
import PinCard from "./PinCard";
import PrerequisiteBanner from "./PrerequisiteBanner";
import RecordLoader from "./RecordLoader";
import { RESOURCES } from "./resources";
import useAdminForm from "./useAdminForm";
import { useTreeOptions } from "./useTree";

const TYPE_OPTIONS = toOptions(CUSTOMER_TYPE_LABELS);

const CustomerForm = ({ customer }) => {
    const territoryOptions = useTreeOptions("territories");
    const { control, submitForm } = useAdminForm({
        resource: RESOURCES.customers,
        record: customer,
        schema: CUSTOMER_SCHEMA,
        initialValues: toCustomerValues(customer),
        toRequest: toCustomerRequest,
    });

    return (
        <AdminFormFrame noun="customer" record={customer} onSubmit={submitForm}>
            {territoryOptions.length === 0 && (
                <PrerequisiteBanner
                    message="Every customer needs a territory."
                    route="AdminTerritoryForm"
                />
            )}
            <Card>
                <NameField control={control} />
                <CodeField control={control} label="Customer code" />
                <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
                <SelectField
                    control={control}
                    name="territoryId"
                    label="Territory"
                    options={territoryOptions}
                    searchPlaceholder="Search territories"
                />
                <TextField
                    isOptional
                    control={control}
                    name="phone"
                    label="Phone"
                    inputMode="tel"
                    maxLength={MAX_PHONE_LENGTH}
                />
                <TextField
                    isOptional
                    isMultiline
                    control={control}
                    name="address"
                    label="Address"
                    maxLength={MAX_ADDRESS_LENGTH}
                />
            </Card>
            <PinCard control={control} isPinFromField={customer?.isPinFromField} />
            {customer && (
                <Card>
                    <SwitchField
                        control={control}
                        name="active"
                        label="Active"
                        hint="An inactive customer leaves the team's lists and keeps its history."
                    />
                </Card>
            )}
        </AdminFormFrame>
    );
};

const CustomerFormScreen = () => (
    <RecordLoader resource={RESOURCES.customers}>
        {customer => <CustomerForm customer={customer} />}
    </RecordLoader>
);

export default CustomerFormScreen;
