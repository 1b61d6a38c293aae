import { render } from "@testing-library/react-native";
import { createFakePlatform } from "../../dev/fakes/createFakePlatform";
import OverlayProvider from "../../src/Components/OverlayProvider";
import { PlatformContext } from "../../src/Stores/PlatformContext";

const platform = createFakePlatform();

const Providers = ({ children }) => (
    <PlatformContext value={platform}>
        <OverlayProvider>{children}</OverlayProvider>
    </PlatformContext>
);

/** Renders `element` with the providers that design system components need, and no account. */
export const renderComponent = element => render(element, { wrapper: Providers });
