import LinkRow from "./LinkRow";
import Rows from "./Rows";
import Sheet from "./Sheet";
import { useCloseThen } from "./useCloseThen";

/** A menu of `{ icon, title, onPress }` actions. One runs once the sheet has gone. */
const ActionSheet = ({ actions, children, ...sheet }) => {
    const { closeThen, onHidden } = useCloseThen(sheet.onClose);

    return (
        <Sheet {...sheet} onHidden={onHidden}>
            {children}
            <Rows>
                {actions.map(action => (
                    <LinkRow
                        key={action.title}
                        {...action}
                        onPress={() => closeThen(action.onPress)}
                    />
                ))}
            </Rows>
        </Sheet>
    );
};

export default ActionSheet;
