import { useRef } from "react";
import { ScrollView } from "react-native";
import useFocusedInputScroll from "./useFocusedInputScroll";

/** A `ScrollView` that brings its focused input into view once the keyboard has reduced its height. */
const KeyboardAwareScrollView = scrollProps => {
    const scrollRef = useRef(null);
    const viewportHandlers = useFocusedInputScroll(() => scrollRef.current);

    return (
        <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            {...viewportHandlers}
            {...scrollProps}
        />
    );
};

export default KeyboardAwareScrollView;
