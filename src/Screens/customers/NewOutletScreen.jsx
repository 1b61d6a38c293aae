import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ChoiceField from "../../Components/ChoiceField";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import SelectField from "../../Components/SelectField";
import TextField from "../../Components/TextField";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import useUnsavedChangesGuard from "../../Components/useUnsavedChangesGuard";
import {
    MAX_ADDRESS_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PHONE_LENGTH,
    MAX_PIN_ACCURACY_M,
} from "../../Config/constants";
import { formatDistance } from "../../Config/formatters";
import { CUSTOMER_TYPE_LABELS, toOptions } from "../../Config/labels";
import { isAdmin } from "../../Config/roles";
import { OUTLET_SCHEMA } from "../../Domain/forms/outletForm";
import { findPossibleDuplicates } from "../../Domain/outletDuplicates";
import { collectSubtreeIds } from "../../Domain/tree";
import { useAccount } from "../../Stores/ServicesContext";
import { useActiveSession } from "../../Stores/useDuty";
import { useProfile, useRecords } from "../../Stores/useRecords";
import CustomerRow from "./CustomerRow";
import useWatchedPosition from "./useWatchedPosition";

const TYPE_OPTIONS = toOptions(CUSTOMER_TYPE_LABELS);
const MAX_SHOWN_DUPLICATE_COUNT = 3;

const describeDuplicate = ({ reason, distanceM }) =>
    reason === "SAME_PHONE"
        ? "Same phone number"
        : `Similar name, ${formatDistance(distanceM)} away`;

const useOwnTerritoryOptions = () => {
    const { user } = useProfile();
    const territories = useRecords("territories");
    return useMemo(() => {
        const ownIds = user.territoryIds.flatMap(id => collectSubtreeIds(id, territories));
        return territories
            .filter(({ id }) => isAdmin(user) || ownIds.includes(id))
            .map(({ id, name }) => ({ value: id, label: name }));
    }, [user, territories]);
};

const PinBanner = ({ pinPosition }) =>
    pinPosition ? (
        <Banner
            tone="success"
            icon="map-pin"
            title="The pin is where you stand"
            message={`Accurate to ${Math.ceil(pinPosition.accuracyM)} m. Add the outlet while you're at the shop.`}
        />
    ) : (
        <Banner
            icon="crosshair"
            title="Finding your position"
            message="You can save without it. Your first accurate check-in then sets the pin."
        />
    );

const NewOutletScreen = ({ navigation }) => {
    const { visits } = useAccount();
    const { confirmAction, showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const isOnDuty = useActiveSession() !== null;
    const customers = useRecords("customers");
    const territoryOptions = useOwnTerritoryOptions();
    const position = useWatchedPosition();
    const pinPosition = position?.accuracyM <= MAX_PIN_ACCURACY_M ? position : null;

    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(OUTLET_SCHEMA),
        defaultValues: {
            name: "",
            type: "RETAILER",
            territoryId: territoryOptions.length === 1 ? territoryOptions[0].value : null,
            phone: "",
            address: "",
        },
    });
    const disableGuard = useUnsavedChangesGuard(formState.isDirty);
    const [name, phone] = useWatch({ control, name: ["name", "phone"] });
    const duplicates = findPossibleDuplicates({ name, phone, position }, customers);

    const confirmDuplicate = ([duplicate]) =>
        confirmAction({
            title: "Is this a different shop?",
            message: `${duplicate.customer.name} is already a customer. ${describeDuplicate(duplicate)}.`,
            confirmLabel: "Add anyway",
        });

    const saveOutlet = async values => {
        if (duplicates.length > 0 && !(await confirmDuplicate(duplicates))) {
            return;
        }
        const customer = await visits.addOutlet({
            ...values,
            phone: values.phone || null,
            address: values.address || null,
            position: pinPosition,
        });
        showToast("Outlet added");
        disableGuard();
        navigation.replace(isOnDuty ? "Visit" : "CustomerDetail", { customerId: customer.id });
    };

    return (
        <Screen
            title="New outlet"
            banner={<OfflineBanner />}
            footer={
                <Button
                    label={isOnDuty ? "Save and check in" : "Save outlet"}
                    onPress={handleSubmit(withErrorToast(saveOutlet))}
                />
            }
        >
            <PinBanner pinPosition={pinPosition} />
            <Card>
                <TextField
                    control={control}
                    name="name"
                    label="Shop name"
                    autoCapitalize="words"
                    maxLength={MAX_NAME_LENGTH}
                />
                <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
                <SelectField
                    control={control}
                    name="territoryId"
                    label="Territory"
                    options={territoryOptions}
                    emptyMessage="You have no territory yet. Ask your administrator."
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
                    control={control}
                    name="address"
                    label="Address"
                    maxLength={MAX_ADDRESS_LENGTH}
                />
            </Card>
            {duplicates.length > 0 && !formState.isSubmitting && (
                <Card variant="list" title="Already a customer?">
                    {duplicates.slice(0, MAX_SHOWN_DUPLICATE_COUNT).map(duplicate => (
                        <CustomerRow
                            key={duplicate.customer.id}
                            customer={duplicate.customer}
                            subtitle={describeDuplicate(duplicate)}
                        />
                    ))}
                </Card>
            )}
        </Screen>
    );
};

export default NewOutletScreen;
