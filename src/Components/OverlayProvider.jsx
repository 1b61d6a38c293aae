import { useCallback, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { OverlayActionsContext, OverlayStateContext } from "./OverlayContext";
import OverlayOutlet from "./OverlayOutlet";

const TOAST_DURATION_MS = 3500;
const ERROR_TOAST_DURATION_MS = 6000;

const OverlayProvider = ({ children }) => {
    const [toast, setToast] = useState(null);
    const [confirmations, setConfirmations] = useState([]);
    const [outletIds, setOutletIds] = useState([]);

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        const durationMs = toast.tone === "error" ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
        const timer = setTimeout(() => setToast(null), durationMs);
        return () => clearTimeout(timer);
    }, [toast]);

    const actions = useMemo(
        () => ({
            showToast: (message, { tone = "success" } = {}) => {
                setToast({ message, tone });
                AccessibilityInfo.announceForAccessibility(message);
            },
            confirmAction: options =>
                new Promise(resolve => {
                    const onAnswer = isConfirmed => {
                        setConfirmations(list => list.filter(item => item.onAnswer !== onAnswer));
                        resolve(isConfirmed);
                    };
                    setConfirmations(list => [...list, { ...options, onAnswer }]);
                }),
        }),
        [],
    );

    const registerOutlet = useCallback(outletId => {
        setOutletIds(ids => [...ids, outletId]);
        return () => setOutletIds(ids => ids.filter(id => id !== outletId));
    }, []);

    const state = {
        toast,
        confirmation: confirmations[0],
        activeOutletId: outletIds.at(-1),
        registerOutlet,
    };

    return (
        <OverlayActionsContext value={actions}>
            <OverlayStateContext value={state}>
                {children}
                <OverlayOutlet isRoot />
            </OverlayStateContext>
        </OverlayActionsContext>
    );
};

export default OverlayProvider;
