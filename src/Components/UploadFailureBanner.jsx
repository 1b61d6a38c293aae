import { useNavigation } from "@react-navigation/native";
import Banner from "./Banner";

/** Links to Uploads when the server has refused `record`, which `subject` names for the user. */
const UploadFailureBanner = ({ record, subject = "This" }) => {
    const navigation = useNavigation();
    return record.uploadStatus === "FAILED" ? (
        <Banner
            tone="error"
            message={`${subject} wasn't accepted.`}
            action={{ label: "See why", onPress: () => navigation.navigate("Uploads") }}
        />
    ) : null;
};

export default UploadFailureBanner;
