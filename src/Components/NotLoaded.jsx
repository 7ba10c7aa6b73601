import { useIsOnline } from "../Api/connection";
import Button from "./Button";
import EmptyState from "./EmptyState";
import Loading from "./Loading";

/** Stands in for data that is not here yet: offline, failed with a retry, or loading. */
const NotLoaded = ({ error, onRetry }) => {
    const isOnline = useIsOnline();

    if (!isOnline) {
        return (
            <EmptyState
                icon="cloud-off"
                tone="caution"
                title="You're offline"
                message="This will load when you have a signal."
            />
        );
    }
    if (error) {
        return (
            <EmptyState
                icon="alert-circle"
                tone="loss"
                title="Couldn't load this"
                message={error.message}
            >
                <Button
                    label="Try again"
                    variant="outline"
                    onPress={() => onRetry()}
                />
            </EmptyState>
        );
    }
    return <Loading />;
};

export default NotLoaded;
