import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import ConfirmDialog from "./ConfirmDialog";

/** While `when` holds, every way off the screen asks first. */
const LeaveGuard = ({
    when,
    message = "What you changed here hasn't been saved.",
}) => {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(when, ({ data }) => setBlockedAction(data.action));

    return (
        <ConfirmDialog
            visible={blockedAction !== null}
            title="Discard your changes?"
            message={message}
            confirmLabel="Discard changes"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={() => navigation.dispatch(blockedAction)}
            onClose={() => setBlockedAction(null)}
        />
    );
};

export default LeaveGuard;
