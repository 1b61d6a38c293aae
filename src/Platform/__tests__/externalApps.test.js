import { Linking, Platform } from "react-native";
import { externalApps } from "../externalApps";

test("callPhone dials only the digits and the plus sign", async () => {
    await externalApps.callPhone("+91 (80) 4123-4567");

    expect(Linking.openURL).toHaveBeenLastCalledWith("tel:+918041234567");
});

test("openMap opens the platform's map app with an encoded label", async () => {
    await externalApps.openMap({ lat: 12.97, lng: 77.59, label: "A&B (Old)" });

    expect(Linking.openURL).toHaveBeenLastCalledWith(
        Platform.select({
            android: "geo:12.97,77.59?q=12.97,77.59(A%26B%20%28Old%29)",
            ios: "maps://?ll=12.97,77.59&q=A%26B%20%28Old%29",
        }),
    );
});
