import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatCount, formatDate, joinDetails } from "../../Config/formatters";
import { sizes } from "../../Config/theme";
import { MAX_RATING } from "../../Domain/forms/fieldRecordForms";
import AppText from "../AppText";
import ChipRow from "../ChipRow";
import IconBadge from "../IconBadge";
import ListRow from "../ListRow";
import Thumbnail from "../photos/Thumbnail";
import StatusChip from "../StatusChip";
import UploadChip from "../UploadChip";
import { getAuthorName } from "./recordTypes";

const RecordRow = ({ type, record, isAuthorShown = false }) => {
    const navigation = useNavigation();
    const { title, subtitle, excerpt } = type.summarizeRecord(record);
    const { photoUrls = [], rating, uploadStatus } = record;

    return (
        <ListRow
            leading={
                photoUrls.length > 0 ? (
                    <Thumbnail url={photoUrls[0]} style={styles.thumbnail} />
                ) : (
                    <IconBadge icon={type.icon} tone={type.tone} />
                )
            }
            overline={joinDetails(
                formatDate(record.date),
                isAuthorShown && getAuthorName(record),
                photoUrls.length > 1 && formatCount(photoUrls.length, "photo"),
            )}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate(type.detailRoute, { id: record.id })}
        >
            {excerpt ? (
                <AppText variant="caption" numberOfLines={2}>
                    {excerpt}
                </AppText>
            ) : null}
            {rating || uploadStatus ? (
                <ChipRow>
                    {rating ? (
                        <StatusChip icon="star" tone="amber" label={`${rating} of ${MAX_RATING}`} />
                    ) : null}
                    <UploadChip uploadStatus={uploadStatus} />
                </ChipRow>
            ) : null}
        </ListRow>
    );
};

const styles = StyleSheet.create({
    thumbnail: { width: sizes.badge },
});

export default RecordRow;
