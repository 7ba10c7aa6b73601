import LinkRow from "../../../Components/LinkRow";
import Rows from "../../../Components/Rows";

/** Titles that each search again when tapped. */
const TitleRows = ({ titles, retitle }) => (
    <Rows>
        {titles.map(title => (
            <LinkRow
                key={title}
                title={title}
                disabled={retitle.isSearching}
                onPress={() => retitle.search(title)}
            />
        ))}
    </Rows>
);

export default TitleRows;
