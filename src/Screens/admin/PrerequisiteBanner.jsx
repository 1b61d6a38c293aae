import { useNavigation } from "@react-navigation/native";
import Banner from "../../Components/Banner";

/** Says which record must exist before a form can be completed, and opens `route` to add it. */
const PrerequisiteBanner = ({ message, route }) => {
    const navigation = useNavigation();

    return (
        <Banner
            message={message}
            action={{ label: "Add one", onPress: () => navigation.navigate(route) }}
        />
    );
};

export default PrerequisiteBanner;
