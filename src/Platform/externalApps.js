import { Linking, Platform } from "react-native";

/** Also encodes parentheses, which delimit the label of a geo: URI. */
const encodeLabel = label => encodeURIComponent(label).replace(/\(/g, "%28").replace(/\)/g, "%29");

const buildMapUrl = ({ lat, lng, label }) =>
    Platform.OS === "android"
        ? `geo:${lat},${lng}?q=${lat},${lng}(${encodeLabel(label)})`
        : `maps://?ll=${lat},${lng}&q=${encodeLabel(label)}`;

export const externalApps = {
    callPhone: phone => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`),

    openMap: destination => Linking.openURL(buildMapUrl(destination)),
};
