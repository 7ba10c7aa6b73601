import { FlatList, StyleSheet } from "react-native";
import EmptyState from "../../Components/EmptyState";
import Screen from "../../Components/Screen";
import { space } from "../../Config/theme";
import { useNotices } from "../../stores/notices";
import DismissAllButton from "./DismissAllButton";
import NoticeCard from "./NoticeCard";

const NoticesScreen = () => {
    const notices = useNotices();
    return (
        <Screen
            title="Changes to review"
            scrolls={false}
            footer={
                notices.length > 1 && <DismissAllButton notices={notices} />
            }
        >
            <FlatList
                data={notices}
                renderItem={({ item }) => <NoticeCard notice={item} />}
                contentContainerStyle={styles.list}
                ListEmptyComponent={
                    <EmptyState
                        icon="check-circle"
                        tone="gain"
                        title="Nothing to review"
                        message="If two phones disagree, what couldn't be kept waits here."
                    />
                }
            />
        </Screen>
    );
};

export default NoticesScreen;

const styles = StyleSheet.create({
    list: { flexGrow: 1, padding: space.lg, gap: space.md },
});
