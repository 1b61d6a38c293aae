import { createRoot } from "react-dom/client";
import App from "../../src/App";
import { createServices } from "../../src/Services/createServices";
import { createBrowserPlatform } from "../fakes/browser/createBrowserPlatform";
import { installNetworkSimulation } from "../fakes/browser/network";
import SystemOverlay from "../fakes/browser/SystemOverlay";
import ControlPanel from "./ControlPanel";
import { createPreviewControls } from "./previewControls";

const renderInto = (elementId, element) =>
    createRoot(document.getElementById(elementId)).render(element);

const startPreview = async () => {
    installNetworkSimulation();
    const platform = await createBrowserPlatform({ apiUrl: `${window.location.origin}/api` });
    const services = createServices(platform);
    window.preview = createPreviewControls(services);

    renderInto("root", <App services={services} />);
    renderInto("system", <SystemOverlay />);
    renderInto("panel", <ControlPanel controls={window.preview} />);
};

startPreview();
