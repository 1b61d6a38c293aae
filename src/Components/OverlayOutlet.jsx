import { useContext, useEffect, useId } from "react";
import ConfirmDialog from "./ConfirmDialog";
import { OverlayStateContext } from "./OverlayContext";
import Toast from "./Toast";

/**
 * Draws the toast and the confirmation. Every `Modal` contains one outlet and only the most
 * recently mounted outlet draws, because iOS presents a `Modal` over another only as its child.
 */
const OverlayOutlet = ({ isRoot = false }) => {
    const { toast, footerHeight, confirmation, activeOutletId, registerOutlet } =
        useContext(OverlayStateContext);
    const outletId = useId();

    useEffect(
        () => (isRoot ? undefined : registerOutlet(outletId)),
        [isRoot, outletId, registerOutlet],
    );

    if (activeOutletId !== (isRoot ? undefined : outletId)) {
        return null;
    }

    return (
        <>
            {toast && <Toast {...toast} footerHeight={isRoot ? footerHeight : undefined} />}
            {confirmation && <ConfirmDialog {...confirmation} />}
        </>
    );
};

export default OverlayOutlet;
