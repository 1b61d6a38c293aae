import { hasCoordinates } from "../../Domain/geo";
import { usePlatform } from "../../Stores/PlatformContext";
import useErrorToast from "../useErrorToast";

/** Returns `{callCustomer, openDirections}`; each is null without a phone number or a pin. */
const useCustomerContact = customer => {
    const { externalApps } = usePlatform();
    const withErrorToast = useErrorToast();

    return {
        callCustomer: customer.phone
            ? withErrorToast(() => externalApps.callPhone(customer.phone))
            : null,
        openDirections: hasCoordinates(customer)
            ? withErrorToast(() =>
                  externalApps.openMap({
                      lat: customer.lat,
                      lng: customer.lng,
                      label: customer.name,
                  }),
              )
            : null,
    };
};

export default useCustomerContact;
