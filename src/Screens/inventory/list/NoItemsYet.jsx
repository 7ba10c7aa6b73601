import { useNavigation } from "@react-navigation/native";
import Button from "../../../Components/Button";
import EmptyState from "../../../Components/EmptyState";
import SyncNotice from "../SyncNotice";

const NoItemsYet = () => {
    const { navigate } = useNavigation();
    return (
        <>
            <SyncNotice />
            <EmptyState
                icon="package"
                title="No items yet"
                message="Add what you buy, then follow it to its sale and see what you made."
            >
                <Button
                    label="Scan your first item"
                    icon="camera"
                    onPress={() => navigate("Camera")}
                />
                <Button
                    label="Add an item"
                    icon="plus"
                    variant="outline"
                    onPress={() => navigate("NewItem")}
                />
                <Button
                    label="Import past sales"
                    variant="link"
                    onPress={() => navigate("Import")}
                />
            </EmptyState>
        </>
    );
};

export default NoItemsYet;
