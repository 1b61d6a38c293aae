import moment from "moment";
import { useStore } from "zustand";
import Icon from "../../../src/Components/Icon";
import IconBadge from "../../../src/Components/IconBadge";
import { useNow } from "../../../src/Stores/useNow";
import { deviceSettings } from "./deviceSettings";
import { closeSystemSheet, systemUiStore } from "./systemUi";

const Summary = ({ icon, heading, detail }) => (
    <div className="system-summary">
        <IconBadge icon={icon} />
        <div>
            <strong>{heading}</strong>
            <p>{detail}</p>
        </div>
    </div>
);

const SystemSheet = ({ title, download, action, ...summary }) => (
    <div className="system-scrim">
        <div className="system-sheet" role="dialog" aria-label={title}>
            <h2>{title}</h2>
            <Summary {...summary} />
            <div className="system-actions" onClick={closeSystemSheet}>
                {download && <a {...download}>Save to this computer</a>}
                {action && <button onClick={action.onClick}>{action.label}</button>}
                <button>Close</button>
            </div>
        </div>
    </div>
);

const StatusBar = () => {
    const now = useNow();
    const isOffline = useStore(deviceSettings, settings => settings.networkMode === "offline");

    return (
        <div className="status-bar" aria-hidden>
            <span>{moment(now).format("h:mm")}</span>
            <Icon name={isOffline ? "wifi-off" : "bar-chart"} size="small" color="onPrimary" />
            <Icon name="battery" size="small" color="onPrimary" />
        </div>
    );
};

/** The simulated operating system: status bar, home indicator, sheets and notifications. */
const SystemOverlay = () => {
    const { sheet, notification } = useStore(systemUiStore);

    return (
        <>
            <StatusBar />
            {sheet && <SystemSheet {...sheet} />}
            {notification && (
                <div className="system-notification" role="status" aria-label="Notification">
                    <Summary icon="bell" heading={notification.title} detail={notification.body} />
                </div>
            )}
            <div className="home-indicator" />
        </>
    );
};

export default SystemOverlay;
