/** The `icon` and `tone` of a report's row, by kind. */
export const REPORT_ICONS = {
    EOD: { icon: "clipboard", tone: "primary" },
    NON_VISIT: { icon: "briefcase", tone: "violet" },
};
