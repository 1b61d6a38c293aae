import { StyleSheet, TextInput, View } from "react-native";
import { colors, radius } from "../Config/theme";
import { controlStyles } from "./FieldFrame";
import Icon from "./Icon";
import IconButton from "./IconButton";

const MAX_QUERY_LENGTH = 100;

/** `variant` is "header" on the blue header and "surface" elsewhere. */
const SearchField = ({ value, onChangeText, placeholder = "Search", variant = "header" }) => (
    <View style={[styles.field, variant === "surface" && styles.outlined]}>
        <Icon name="search" color="textSecondary" />
        <TextInput
            role="searchbox"
            aria-label={placeholder}
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
            value={value}
            onChangeText={onChangeText}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={controlStyles.input}
        />
        {value ? (
            <IconButton icon="x" label="Clear search" onPress={() => onChangeText("")} />
        ) : null}
    </View>
);

const styles = StyleSheet.create({
    field: {
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: 14,
        borderRadius: radius.control,
        backgroundColor: colors.surface,
    },
    outlined: { borderWidth: 1, borderColor: colors.borderStrong },
});

export default SearchField;
