import { useContext, useEffect, useId, useState } from "react";
import { OverlayActionsContext } from "./OverlayContext";

/** Returns the `onLayout` of a pinned footer, above which the toast then appears. */
const useFooterLayout = hasFooter => {
    const { setFooterHeight, removeFooter } = useContext(OverlayActionsContext);
    const footerId = useId();
    const [height, setHeight] = useState(0);

    useEffect(() => {
        setFooterHeight(footerId, hasFooter ? height : 0);
    }, [footerId, hasFooter, height, setFooterHeight]);
    useEffect(() => () => removeFooter(footerId), [footerId, removeFooter]);

    return event => setHeight(event.nativeEvent.layout.height);
};

export default useFooterLayout;
