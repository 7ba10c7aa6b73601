import { useRef } from "react";
import LinkRow from "../../Components/LinkRow";
import Rows from "../../Components/Rows";
import Sheet from "../../Components/Sheet";

/** A menu of `{ icon, title, onPress }` actions. One runs once the sheet has gone, as iOS needs. */
const ActionSheet = ({ actions, children, ...sheet }) => {
    const chosen = useRef(null);

    const choose = action => {
        chosen.current = action;
        sheet.onClose();
    };

    const runChosen = () => {
        chosen.current?.onPress();
        chosen.current = null;
    };

    return (
        <Sheet {...sheet} onHidden={runChosen}>
            {children}
            <Rows>
                {actions.map(action => (
                    <LinkRow
                        key={action.title}
                        {...action}
                        onPress={() => choose(action)}
                    />
                ))}
            </Rows>
        </Sheet>
    );
};

export default ActionSheet;
