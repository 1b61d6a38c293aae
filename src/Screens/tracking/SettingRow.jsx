import Button from "../../Components/Button";
import Icon from "../../Components/Icon";
import ListRow from "../../Components/ListRow";

/** One condition for tracking: a tick when `isMet`, otherwise the button `fix` ({label, onPress}). */
const SettingRow = ({ isMet, fix, title, ...rowProps }) => (
    <ListRow
        {...rowProps}
        title={title}
        tone={isMet ? "success" : "warning"}
        trailing={isMet && <Icon name="check-circle" color="success" />}
        action={
            !isMet &&
            fix && (
                <Button
                    isCompact
                    variant="tint"
                    accessibilityLabel={`${fix.label}: ${title}`}
                    {...fix}
                />
            )
        }
    />
);

export default SettingRow;
