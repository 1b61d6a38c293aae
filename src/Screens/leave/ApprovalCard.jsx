import { StyleSheet } from "react-native";
import AppText from "../../Components/AppText";
import Avatar from "../../Components/Avatar";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import ListRow from "../../Components/ListRow";
import TextBox from "../../Components/TextBox";
import { MAX_REASON_LENGTH } from "../../Config/constants";
import { formatAge } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import ApproverComment from "./ApproverComment";
import { formatLeaveDates, formatLeaveSummary } from "./leaveFormats";
import LeaveStatusChip from "./LeaveStatusChip";

/** A pending `request` shows the `comment` field, and calls `onDecide(status)`. */
const ApprovalCard = ({ request, comment, onChangeComment, onDecide, isDisabled }) => {
    const { userName, status } = request;
    const isPending = status === "PENDING";
    const dates = formatLeaveDates(request);

    return (
        <Card>
            <ListRow
                leading={<Avatar name={userName} />}
                title={userName}
                subtitle={`Asked ${formatAge(request.createdAt)}`}
                trailing={!isPending && <LeaveStatusChip status={status} />}
                style={styles.heading}
            />
            <DetailRow isStacked isStrong label={formatLeaveSummary(request)} value={dates} />
            <AppText>{request.reason}</AppText>
            <ApproverComment label="Comment" comment={request.comment} />
            {isPending && (
                <>
                    <TextBox
                        label="Comment"
                        accessibilityLabel={`Comment for ${userName}, ${dates}`}
                        isOptional
                        value={comment}
                        onChangeText={onChangeComment}
                        maxLength={MAX_REASON_LENGTH}
                    />
                    <ButtonRow>
                        <Button
                            variant="dangerTint"
                            label="Reject"
                            accessibilityLabel={`Reject ${userName}, ${dates}`}
                            isDisabled={isDisabled}
                            onPress={() => onDecide("REJECTED")}
                        />
                        <Button
                            label="Approve"
                            accessibilityLabel={`Approve ${userName}, ${dates}`}
                            isDisabled={isDisabled}
                            onPress={() => onDecide("APPROVED")}
                        />
                    </ButtonRow>
                </>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    heading: { marginVertical: -spacing.md },
});

export default ApprovalCard;
