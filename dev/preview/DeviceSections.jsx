import { useStore } from "zustand";
import { deviceSettings } from "../fakes/browser/deviceSettings";

const NETWORK_MODES = { online: "Online", offline: "Offline", slow: "Slow", refusing: "Refusing" };
const STATUSES = { denied: "Not asked yet", granted: "Allowed", blocked: "Denied" };
const PERMISSIONS = [
    { name: "location", label: "Location", statuses: { ...STATUSES, approximate: "Approximate" } },
    { name: "backgroundLocation", label: "Background location", statuses: STATUSES },
    { name: "notifications", label: "Notifications", statuses: STATUSES },
    { name: "camera", label: "Camera", statuses: STATUSES },
];

const Checkbox = ({ label, isChecked, onChange }) => (
    <label>
        {label}
        <input
            type="checkbox"
            checked={isChecked}
            onChange={event => onChange(event.target.checked)}
        />
    </label>
);

const DeviceSections = ({ controls }) => {
    const { networkMode, permissions, isLocationEnabled, hasMapsKey } = useStore(deviceSettings);

    return (
        <>
            <section>
                <h2>Network</h2>
                <div className="panel-buttons">
                    {Object.entries(NETWORK_MODES).map(([mode, label]) => (
                        <button
                            key={mode}
                            aria-pressed={mode === networkMode}
                            onClick={() => controls.setNetworkMode(mode)}
                        >
                            {label}
                        </button>
                    ))}
                </div>
            </section>
            <section>
                <h2>Permissions and device</h2>
                {PERMISSIONS.map(({ name, label, statuses }) => (
                    <label key={name}>
                        {label}
                        <select
                            value={permissions[name]}
                            onChange={event => controls.setPermission(name, event.target.value)}
                        >
                            {Object.entries(statuses).map(([status, statusLabel]) => (
                                <option key={status} value={status}>
                                    {statusLabel}
                                </option>
                            ))}
                        </select>
                    </label>
                ))}
                <Checkbox
                    label="Location services"
                    isChecked={isLocationEnabled}
                    onChange={controls.setLocationEnabled}
                />
                <Checkbox
                    label="Maps key (reloads the app)"
                    isChecked={hasMapsKey}
                    onChange={controls.setMapsKeyPresent}
                />
            </section>
        </>
    );
};

export default DeviceSections;
