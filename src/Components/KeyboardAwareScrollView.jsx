import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";
import { spacing } from "../Config/theme";

/** A `ScrollView` that brings its focused input into view once the keyboard has reduced its height. */
const KeyboardAwareScrollView = scrollProps => {
    const scrollRef = useRef(null);
    const viewport = useRef({ offset: 0, height: 0 });

    useEffect(() => {
        const revealInput = (_left, top, _width, height) => {
            const minimumOffset = top + height + spacing.xxl - viewport.current.height;
            if (minimumOffset > viewport.current.offset) {
                scrollRef.current?.scrollTo({ y: Math.min(minimumOffset, top) });
            }
        };
        const subscription = Keyboard.addListener("keyboardDidShow", () => {
            // measureLayout fails, without calling revealInput, for an input outside this view.
            TextInput.State.currentlyFocusedInput()?.measureLayout(
                scrollRef.current.getInnerViewRef(),
                revealInput,
                () => {},
            );
        });
        return () => subscription.remove();
    }, []);

    return (
        <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onLayout={event => {
                viewport.current.height = event.nativeEvent.layout.height;
            }}
            onScroll={event => {
                viewport.current.offset = event.nativeEvent.contentOffset.y;
            }}
            {...scrollProps}
        />
    );
};

export default KeyboardAwareScrollView;
