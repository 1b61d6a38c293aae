import { useState } from "react";
import { useFormState } from "react-hook-form";
import Button from "../../Components/Button";
import NoMatchState from "../../Components/NoMatchState";
import SearchField from "../../Components/SearchField";
import { useSearch } from "../../Stores/useSearch";
import TargetCard from "./TargetCard";

// Text fields are not virtualised, so an administrator's long list is searched and paged.
const PAGE_SIZE = 20;

const getSearchText = ({ name, employeeCode }) => `${name} ${employeeCode}`;

/** A member whose fields have an error is always shown, whatever the search. */
const TargetList = ({ control, members, previousMonthName }) => {
    const [query, setQuery] = useState("");
    const [shownCount, setShownCount] = useState(PAGE_SIZE);
    const { errors } = useFormState({ control });
    const matches = useSearch(members, getSearchText, query);
    const page = new Set(matches.slice(0, shownCount));
    const shownMembers = members.filter(member => page.has(member) || errors[member.userId]);

    return (
        <>
            {members.length > PAGE_SIZE && (
                <SearchField
                    variant="surface"
                    placeholder="Search by name or employee ID"
                    value={query}
                    onChangeText={setQuery}
                />
            )}
            {shownMembers.map(member => (
                <TargetCard
                    key={member.userId}
                    control={control}
                    member={member}
                    previousMonthName={previousMonthName}
                />
            ))}
            {shownMembers.length === 0 && <NoMatchState />}
            {matches.length > shownCount && (
                <Button
                    variant="text"
                    label="Show more"
                    onPress={() => setShownCount(shownCount + PAGE_SIZE)}
                />
            )}
        </>
    );
};

export default TargetList;
