import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen } from "@testing-library/react-native";
import { View } from "react-native";
import { renderComponent } from "../../../test/helpers/renderComponent";
import { pressButton } from "../../../test/helpers/userActions";
import Button from "../Button";
import Screen from "../Screen";
import useUnsavedChangesGuard from "../useUnsavedChangesGuard";

const Stack = createNativeStackNavigator();

const onDiscard = jest.fn();

beforeEach(() => onDiscard.mockClear());

const FormScreen = ({ navigation, route }) => {
    const disableGuard = useUnsavedChangesGuard(route.params.isDirty, { onDiscard });
    const saveForm = () => {
        disableGuard();
        navigation.goBack();
    };
    return <Screen title="Form" footer={<Button label="Save" onPress={saveForm} />} />;
};

const renderForm = params =>
    renderComponent(
        <NavigationContainer
            initialState={{ routes: [{ name: "Home" }, { name: "Form", params }] }}
        >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Home" component={View} />
                <Stack.Screen name="Form" component={FormScreen} />
            </Stack.Navigator>
        </NavigationContainer>,
    );

test.each([
    { isDirty: false, presses: ["Back"], isOpen: false },
    { isDirty: true, presses: ["Back", "Keep editing"], isOpen: true },
    { isDirty: true, presses: ["Back", "Discard"], isOpen: false },
    { isDirty: true, presses: ["Save"], isOpen: false },
])(
    "isDirty=$isDirty and presses $presses give isOpen=$isOpen",
    async ({ isDirty, presses, isOpen }) => {
        renderForm({ isDirty });

        for (const name of presses) {
            await pressButton(name);
        }

        expect(screen.queryByText("Form") !== null).toBe(isOpen);
        expect(onDiscard).toHaveBeenCalledTimes(presses.includes("Discard") ? 1 : 0);
    },
);
