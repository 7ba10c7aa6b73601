import Notice from "../../../Components/Notice";

/** How a search is going. A failed one keeps what was asked, to be tried again. */
const SearchNotice = ({
    search: { isRunning, error, isNowPaidFor, retry },
    showsProgress = true,
}) => {
    if (isRunning && showsProgress)
        return <Notice icon="search" message="Looking up sales." />;
    if (!error) return null;
    if (isNowPaidFor) {
        return (
            <Notice
                message="You have scans again."
                action={{ label: "Run the search", onPress: retry }}
            />
        );
    }
    return (
        <Notice
            tone="loss"
            message={error.message}
            action={{ label: "Try again", onPress: retry }}
        />
    );
};

export default SearchNotice;
