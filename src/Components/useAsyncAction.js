import { useRef, useState } from "react";

/** Returns `[runAction, isRunning]`. Calls made while the promise of `action` is pending are ignored. */
const useAsyncAction = action => {
    const [isRunning, setIsRunning] = useState(false);
    // State updates are deferred, so only a ref can reject a second call in the same frame.
    const isRunningRef = useRef(false);

    const runAction = async () => {
        if (isRunningRef.current) {
            return;
        }
        const result = action?.();
        if (typeof result?.then !== "function") {
            return;
        }
        isRunningRef.current = true;
        setIsRunning(true);
        try {
            await result;
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    };

    return [runAction, isRunning];
};

export default useAsyncAction;
