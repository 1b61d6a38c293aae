import { FlashList } from "@shopify/flash-list";

// A filtered list must restart from its first row, not keep the previous row in view.
const SCROLL_ANCHORING = { disabled: true };

/** A `FlashList` whose rows a search field or a filter can replace. */
const FilteredList = listProps => (
    <FlashList
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        {...listProps}
    />
);

export default FilteredList;
