import { useEffect, useState } from "react";
import { StatusBar, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useConnectionWatch } from "./Api/connection";
import CrashGuard from "./Components/CrashGuard";
import ToastHost from "./Components/ToastHost";
import { ServicesContext, SessionContext } from "./Config/contexts";
import { colors } from "./Config/theme";
import SignedIn from "./Routes/SignedIn";
import SignedOut from "./Routes/SignedOut";
import { createSessionStore } from "./stores/session";

/** `services` comes from an entry point; docs/architecture.md lists what it holds. */
const App = ({ services }) => {
    const [session] = useState(() => createSessionStore(services));
    const { status, scope, resume } = useStore(session);

    useConnectionWatch(services.apiUrl);
    useEffect(() => {
        resume();
    }, [resume]);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <StatusBar barStyle="light-content" />
                <ServicesContext value={services}>
                    <SessionContext value={session}>
                        <ToastHost>
                            <CrashGuard>
                                {status === "signedOut" && <SignedOut />}
                                {status === "signedIn" && (
                                    <SignedIn scope={scope} />
                                )}
                            </CrashGuard>
                        </ToastHost>
                    </SessionContext>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default App;

const styles = StyleSheet.create({
    // The launch screen's colour, which shows until the stored session has been read.
    root: { flex: 1, backgroundColor: colors.primary },
});
