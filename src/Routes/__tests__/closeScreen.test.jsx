import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { closeScreen } from "../closeScreen";

const Stack = createNativeStackNavigator();
const ROUTE_NAMES = ["Home", "List", "Form"];

/** Returns the container's ref and the `navigation` of "Form", the top screen. */
const renderStack = () => {
    const containerRef = createNavigationContainerRef();
    const navigationByName = {};
    const Probe = ({ navigation, route }) => {
        navigationByName[route.name] = navigation;
        return null;
    };
    const routes = ROUTE_NAMES.map(name => ({ name }));
    render(
        <NavigationContainer ref={containerRef} initialState={{ routes }}>
            <Stack.Navigator>
                {ROUTE_NAMES.map(name => (
                    <Stack.Screen key={name} name={name} component={Probe} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>,
    );
    return { containerRef, navigation: navigationByName.Form };
};

test("closes the focused screen", () => {
    const { containerRef, navigation } = renderStack();

    act(() => closeScreen(navigation));

    expect(containerRef.getCurrentRoute().name).toBe("List");
});

test("closes no other screen after the user has gone back", () => {
    const { containerRef, navigation } = renderStack();
    act(() => containerRef.goBack());

    act(() => closeScreen(navigation));

    expect(containerRef.getCurrentRoute().name).toBe("List");
});
