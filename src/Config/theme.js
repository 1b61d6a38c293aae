export const colors = {
    primary: "#1565C0",
    primaryDark: "#0D47A1",
    primaryLight: "#1976D2",
    primaryMuted: "#B5D1F2",
    primaryTint: "#E4EFFB",
    // Has sufficient contrast on the primary colours only.
    accent: "#FFD54F",
    success: "#2E7D32",
    warning: "#B45309",
    error: "#C62828",
    text: "#16202E",
    textSecondary: "#566273",
    onPrimary: "#FFFFFF",
    onPrimarySecondary: "#E4EFFB",
    background: "#F3F5F9",
    surface: "#FFFFFF",
    border: "#E3E8EF",
    borderStrong: "#C5CDD9",
    headerChip: "rgba(255, 255, 255, 0.12)",
    headerTrack: "rgba(6, 36, 92, 0.32)",
    scrim: "rgba(12, 20, 33, 0.5)",
    transparent: "transparent",
};

const STATUS_TONES = {
    primary: { color: colors.primary, tint: colors.primaryTint },
    success: { color: colors.success, tint: "#E8F5E9" },
    warning: { color: colors.warning, tint: "#FEF3E2" },
    error: { color: colors.error, tint: "#FCEAEA" },
    neutral: { color: colors.textSecondary, tint: "#EDF0F5" },
};

/** Status tones and tile hues. Each `color` has a contrast of at least 4.5:1 on its `tint`. */
export const tones = {
    ...STATUS_TONES,
    blue: STATUS_TONES.primary,
    green: STATUS_TONES.success,
    amber: STATUS_TONES.warning,
    red: STATUS_TONES.error,
    indigo: { color: "#4F46E5", tint: "#ECEBFD" },
    cyan: { color: "#0E7490", tint: "#DFF4F8" },
    violet: { color: "#7C3AED", tint: "#F1EAFD" },
    pink: { color: "#BE185D", tint: "#FCE7F1" },
};

// Android selects a custom font by family name alone, so each weight is its own family.
export const fonts = {
    regular: "Poppins-Regular",
    medium: "Poppins-Medium",
    semibold: "Poppins-SemiBold",
};

const createTextStyle = (fontSize, lineHeight, fontFamily) => ({
    fontSize,
    lineHeight,
    fontFamily,
});

export const typography = {
    display: createTextStyle(24, 32, fonts.semibold),
    title: createTextStyle(20, 28, fonts.semibold),
    heading: createTextStyle(18, 26, fonts.semibold),
    subheading: createTextStyle(16, 24, fonts.semibold),
    body: createTextStyle(14, 20, fonts.regular),
    bodyMedium: createTextStyle(14, 20, fonts.medium),
    bodyStrong: createTextStyle(14, 20, fonts.semibold),
    caption: createTextStyle(12, 16, fonts.regular),
    captionMedium: createTextStyle(12, 16, fonts.medium),
    captionStrong: createTextStyle(12, 16, fonts.semibold),
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, compactControl: 40, badge: 44 };

export const iconSizes = { tiny: 13, small: 16, medium: 20, large: 24 };

export const opacity = { pressed: 0.6, disabled: 0.45 };

export const shadow = {
    card: { boxShadow: "0 1px 3px rgba(22, 32, 46, 0.08)" },
    listEnd: { boxShadow: "0 2px 2px -1px rgba(22, 32, 46, 0.08)" },
    footer: { boxShadow: "0 -2px 10px rgba(22, 32, 46, 0.07)" },
    floating: { boxShadow: "0 6px 20px rgba(22, 32, 46, 0.22)" },
};
