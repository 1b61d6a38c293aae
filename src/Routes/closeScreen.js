/**
 * Goes back unless the user has already left the screen that owns `navigation`. `goBack` alone
 * would then remove whichever screen is on top.
 */
export const closeScreen = navigation => {
    if (navigation.isFocused()) {
        navigation.goBack();
    }
};
