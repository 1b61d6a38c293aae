import { useEffect, useEffectEvent, useRef } from "react";
import { Keyboard, TextInput } from "react-native";
import { spacing } from "../Config/theme";

/**
 * Scrolls the focused input into view once the keyboard has reduced the height of the `ScrollView`
 * that `getScrollView()` returns. Returns the `{onLayout, onScroll}` props for that view.
 */
const useFocusedInputScroll = getScrollView => {
    const viewport = useRef({ offset: 0, height: 0 });

    const scrollToInput = (_left, top, _width, height) => {
        const minimumOffset = top + height + spacing.xxl - viewport.current.height;
        if (minimumOffset > viewport.current.offset) {
            getScrollView()?.scrollTo({ y: Math.min(minimumOffset, top) });
        }
    };

    const revealInput = () => {
        const contentView = getScrollView()?.getInnerViewRef();
        if (contentView) {
            // measureLayout fails, without calling scrollToInput, for an input outside this view.
            TextInput.State.currentlyFocusedInput()?.measureLayout(
                contentView,
                scrollToInput,
                () => {},
            );
        }
    };

    // iOS reduces the height before keyboardDidShow, and Android after it.
    const handleKeyboardShow = useEffectEvent(revealInput);
    useEffect(() => {
        const subscription = Keyboard.addListener("keyboardDidShow", () => handleKeyboardShow());
        return () => subscription.remove();
    }, []);

    return {
        onLayout: event => {
            viewport.current.height = event.nativeEvent.layout.height;
            if (Keyboard.isVisible()) {
                revealInput();
            }
        },
        onScroll: event => {
            viewport.current.offset = event.nativeEvent.contentOffset.y;
        },
    };
};

export default useFocusedInputScroll;
