import { useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import logins from "../seed/logins.json";
import DeviceSections from "./DeviceSections";
import PositionSection from "./PositionSection";

const ROLE_NAMES = { SE: "Executive", HEAD: "Head", ADMIN: "Administrator" };

// The breakpoint of phone.css and panel.css.
const wideWindowQuery = window.matchMedia("(min-width: 800px)");

const subscribeToWidth = listener => {
    wideWindowQuery.addEventListener("change", listener);
    return () => wideWindowQuery.removeEventListener("change", listener);
};

const LoginSection = ({ controls, account, onSignedIn }) => {
    const [errorMessage, setErrorMessage] = useState(null);
    const employeeCode = account?.records.getProfile().user.employeeCode;

    const switchUser = login => {
        setErrorMessage(null);
        controls.switchUser(login).then(onSignedIn, error => setErrorMessage(error.message));
    };

    return (
        <section>
            <h2>Demo logins</h2>
            {logins.map(login => (
                <button
                    key={login.identifier}
                    className="panel-login"
                    aria-pressed={login.identifier === employeeCode}
                    onClick={() => switchUser(login)}
                >
                    {login.name}
                    <small>{`${ROLE_NAMES[login.role]} · ${login.identifier}`}</small>
                </button>
            ))}
            <p>
                The password is <code>{logins[0].password}</code>. Each tab is its own phone:{" "}
                <a href="/" target="_blank" rel="noopener">
                    open another
                </a>
                .
            </p>
            {errorMessage && <p role="alert">{errorMessage}</p>}
        </section>
    );
};

/** Beside the phone on a wide window, and behind a handle in the status bar on a narrow one. */
const ControlPanel = ({ controls }) => {
    const [isOpen, setIsOpen] = useState(false);
    const isWide = useSyncExternalStore(subscribeToWidth, () => wideWindowQuery.matches);
    const account = useStore(controls.services.authStore, state => state.account);

    return (
        <>
            {!isWide && (
                <button
                    className="panel-handle"
                    aria-expanded={isOpen}
                    onClick={() => setIsOpen(!isOpen)}
                >
                    Controls
                </button>
            )}
            {(isWide || isOpen) && (
                <div className="panel">
                    <LoginSection {...{ controls, account }} onSignedIn={() => setIsOpen(false)} />
                    <PositionSection {...{ controls, account }} />
                    <DeviceSections controls={controls} />
                </div>
            )}
        </>
    );
};

export default ControlPanel;
