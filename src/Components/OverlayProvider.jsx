import { useCallback, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { OverlayActionsContext, OverlayStateContext } from "./OverlayContext";
import OverlayOutlet from "./OverlayOutlet";

const TOAST_DURATION_MS = 3500;
const ERROR_TOAST_DURATION_MS = 6000;

const OverlayProvider = ({ children }) => {
    const [toast, setToast] = useState(null);
    const [confirmations, setConfirmations] = useState([]);
    const [footerHeights, setFooterHeights] = useState(new Map());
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
            setFooterHeight: (footerId, height) =>
                setFooterHeights(heights => new Map(heights).set(footerId, height)),
            removeFooter: footerId =>
                setFooterHeights(
                    heights => new Map([...heights].filter(([id]) => id !== footerId)),
                ),
        }),
        [],
    );

    const registerOutlet = useCallback(outletId => {
        setOutletIds(ids => [...ids, outletId]);
        return () => setOutletIds(ids => ids.filter(id => id !== outletId));
    }, []);

    const state = {
        toast,
        // The most recently mounted screen is the top one of the stack.
        footerHeight: [...footerHeights.values()].at(-1),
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
