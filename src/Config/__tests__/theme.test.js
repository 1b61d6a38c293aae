import { colors, tones } from "../theme";

const MIN_TEXT_CONTRAST = 4.5;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** The relative luminance of WCAG 2. */
const computeLuminance = hexColor =>
    hexColor
        .match(/\w\w/g)
        .map(pair => parseInt(pair, 16) / 255)
        .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
        .reduce((sum, value, index) => sum + value * CHANNEL_WEIGHTS[index], 0);

const computeContrast = (darkColor, lightColor) =>
    (computeLuminance(lightColor) + 0.05) / (computeLuminance(darkColor) + 0.05);

test.each([
    ...Object.entries(tones).map(([name, { color, tint }]) => [`the ${name} tone`, color, tint]),
    ["secondary text on the background", colors.textSecondary, colors.background],
    ["white on the lightest part of the header", colors.primaryLight, colors.onPrimary],
])("%s has the contrast that text needs", (_name, darkColor, lightColor) => {
    expect(computeContrast(darkColor, lightColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
