/** The user's wording for the refusals that only administration meets. */
export const ADMIN_MESSAGES = {
    duplicate_value: "This is already in use. Enter another.",
    validation_failed: "This wasn't accepted. Check it and try again.",
    last_admin: "Your company needs an active administrator. Add another one first.",
    supervisor_cycle: "That person reports to this user. Choose someone else.",
    territory_cycle: "That territory is inside this one. Choose another.",
    category_has_items: "This sub-category has items, so it needs a category.",
    category_has_children: "This category has sub-categories, so it can't become one.",
};
