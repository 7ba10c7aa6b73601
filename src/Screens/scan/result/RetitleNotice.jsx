import Notice from "../../../Components/Notice";

/** How a search under a new title is going. A failed one keeps its title, to be tried again. */
const RetitleNotice = ({ retitle: { search, isSearching, error, title } }) => {
    if (isSearching)
        return (
            <Notice icon="search" message={`Looking up sales of ${title}`} />
        );
    if (!error) return null;
    return (
        <Notice
            tone="loss"
            message={error.message}
            action={{ label: "Try again", onPress: () => search(title) }}
        />
    );
};

export default RetitleNotice;
