// uuid needs crypto.getRandomValues, so this import stays first.
import "react-native-get-random-values";
import { AppRegistry } from "react-native";
import { name as appName } from "./app.json";
import App from "./src/App";
import { createPlatform } from "./src/Platform/createPlatform";
import { createServices } from "./src/Services/createServices";

// Services are created outside React, because Android can run the duty task with no screen.
const platform = createPlatform();
const services = createServices(platform);
const Root = () => <App services={services} />;

platform.backgroundTask.registerHeadlessTask(services);
AppRegistry.registerComponent(appName, () => Root);
