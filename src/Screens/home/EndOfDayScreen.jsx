import { useState } from "react";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import CacheState from "../../Components/CacheState";
import Card from "../../Components/Card";
import DaySummary from "../../Components/duty/DaySummary";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import TextBox from "../../Components/TextBox";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import useUnsavedChangesGuard from "../../Components/useUnsavedChangesGuard";
import { MAX_NOTES_LENGTH } from "../../Config/constants";
import { formatCount, formatDate } from "../../Config/formatters";
import { getToday } from "../../Domain/dates";
import { useAccount } from "../../Stores/ServicesContext";
import { useCartLines } from "../../Stores/useCart";
import { useActiveSession, useOpenVisit } from "../../Stores/useDuty";
import { useToday } from "../../Stores/useNow";

const OpenVisitWarning = ({ navigation }) => {
    const visit = useOpenVisit();
    const lineCount = useCartLines().length;

    return (
        visit && (
            <Banner
                tone="warning"
                title={`Still checked in at ${visit.customerName}`}
                message={
                    lineCount > 0
                        ? `${formatCount(lineCount, "item")} in the cart will not be ordered.`
                        : "Ending your day checks you out."
                }
                action={{
                    label: "Open",
                    onPress: () => navigation.navigate("Visit", { customerId: visit.customerId }),
                }}
            />
        )
    );
};

const EndOfDayScreen = ({ navigation, route }) => {
    const { duty } = useAccount();
    const { showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const [date] = useState(route.params?.date ?? getToday);
    const [notes, setNotes] = useState("");
    const isToday = useToday() === date;
    const endsDuty = useActiveSession() !== null && isToday;
    const disableGuard = useUnsavedChangesGuard(notes !== "");

    const submitReport = withErrorToast(async () => {
        await duty.submitReport({ date, kind: "EOD", notes: notes.trim() });
        showToast(endsDuty ? "Report saved. Your day has ended." : "Report saved");
        disableGuard();
        navigation.goBack();
    });

    return (
        <Screen
            title="End-of-day report"
            subtitle={formatDate(date)}
            banner={<OfflineBanner />}
            footer={
                <Button
                    label={endsDuty ? "Submit and end day" : "Submit report"}
                    onPress={submitReport}
                />
            }
        >
            {isToday && <OpenVisitWarning navigation={navigation} />}
            <CacheState collection="visits" skeleton="card">
                <DaySummary date={date} />
            </CacheState>
            <Card>
                <TextBox
                    isMultiline
                    isOptional
                    label="Comments"
                    placeholder="How did the day go?"
                    maxLength={MAX_NOTES_LENGTH}
                    value={notes}
                    onChangeText={setNotes}
                />
            </Card>
        </Screen>
    );
};

export default EndOfDayScreen;
