import { useState } from "react";
import { useStore } from "zustand";
import { formatCoordinates } from "../../src/Config/formatters";
import { hasCoordinates } from "../../src/Domain/geo";
import { deviceSettings } from "../fakes/browser/deviceSettings";

const CustomerSelect = ({ account, onSelect }) => {
    const customers = useStore(account.cache.store, state => state.collections.customers) ?? [];

    return (
        <label>
            Move to a customer
            <select value="" onChange={event => onSelect(event.target.value)}>
                <option value="">Choose</option>
                {customers
                    .filter(hasCoordinates)
                    .sort((first, second) => first.name.localeCompare(second.name))
                    .map(({ id, name }) => (
                        <option key={id} value={id}>
                            {name}
                        </option>
                    ))}
            </select>
        </label>
    );
};

const PositionSection = ({ controls, account }) => {
    const position = useStore(deviceSettings, settings => settings.position);
    const [errorMessage, setErrorMessage] = useState(null);

    const replayFile = async ({ target: input }) => {
        const gpxText = await input.files[0].text();
        input.value = "";
        setErrorMessage(null);
        await controls.replayGpx(gpxText).catch(error => setErrorMessage(error.message));
    };

    return (
        <section>
            <h2>
                Position <small>{formatCoordinates(position)}</small>
            </h2>
            {account && <CustomerSelect account={account} onSelect={controls.moveToCustomer} />}
            <label>
                Replay a GPX file
                <input type="file" accept=".gpx" onChange={replayFile} />
            </label>
            <div className="panel-buttons">
                <button onClick={() => controls.walkNorth(200)}>Walk 200 m</button>
                <button onClick={controls.stopMovement}>Stop moving</button>
            </div>
            {errorMessage && <p role="alert">{errorMessage}</p>}
        </section>
    );
};

export default PositionSection;
