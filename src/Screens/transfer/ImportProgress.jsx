import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import ProgressBar from "../../Components/ProgressBar";
import Skeleton from "../../Components/Skeleton";

// The upload fills the first half of the bar. The server's work has no measure of its own.
const UPLOAD_SHARE = 0.5;

const ImportProgress = ({ uploadPercent, isPreview }) => {
    const isUploaded = uploadPercent >= 100;
    const serverStep = isPreview ? "Checking every row" : "Saving the rows";

    return (
        <>
            <Card
                title={isUploaded ? serverStep : "Sending the file"}
                trailing={`Step ${isUploaded ? 2 : 1} of 2`}
            >
                <ProgressBar
                    label="Import progress"
                    percent={uploadPercent * UPLOAD_SHARE}
                    pendingPercent={isUploaded ? 100 : 0}
                />
                <AppText variant="caption" color="textSecondary">
                    {isPreview ? "Nothing is saved yet." : "Either every row is saved, or none."}
                </AppText>
            </Card>
            {isPreview && <Skeleton count={3} />}
        </>
    );
};

export default ImportProgress;
