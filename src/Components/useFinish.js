import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useToast } from "../Config/contexts";

/** `finish(message)` leaves a form's screen, once `isFinished` has switched its LeaveGuard off. */
export function useFinish() {
    const navigation = useNavigation();
    const toast = useToast();
    const [isFinished, setIsFinished] = useState(false);

    useEffect(() => {
        if (isFinished) navigation.goBack();
    }, [isFinished, navigation]);

    return {
        isFinished,
        finish(message) {
            toast(message);
            setIsFinished(true);
        },
    };
}
