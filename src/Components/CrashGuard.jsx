import { Component } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../Config/theme";
import Button from "./Button";
import EmptyState from "./EmptyState";
import TopBar from "./TopBar";

/** Shows a way on when a screen throws. React offers this only to classes. */
export default class CrashGuard extends Component {
    state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    render() {
        const { children, onLeave } = this.props;
        if (!this.state.hasCrashed) return children;

        return (
            <View style={styles.screen}>
                <TopBar title="Tagworth" />
                <EmptyState
                    icon="alert-circle"
                    tone="loss"
                    title="This screen ran into a problem"
                    message="What you saved is safe."
                >
                    <Button
                        label="Try again"
                        onPress={() => this.setState({ hasCrashed: false })}
                    />
                    {onLeave && (
                        <Button
                            label="Go back"
                            variant="outline"
                            onPress={() => onLeave()}
                        />
                    )}
                </EmptyState>
            </View>
        );
    }
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
});
