import EmptyState from "./EmptyState";

/** The empty state of a search without results. */
const NoMatchState = ({ message = "Check the spelling or try fewer letters." }) => (
    <EmptyState icon="search" title="No match" message={message} />
);

export default NoMatchState;
