import { createNativeStackNavigator } from "@react-navigation/native-stack";
import CrashGuard from "../Components/CrashGuard";
import { SCREENS } from "./screens";

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
    headerShown: false,
    // From iOS 26 a rightward drag anywhere goes back, even one along a chart. This leaves the edge swipe.
    fullScreenGestureEnabled: false,
};

const guarded = ({ children, navigation }) => (
    <CrashGuard onLeave={navigation.canGoBack() ? navigation.goBack : null}>
        {children}
    </CrashGuard>
);

const MainStack = () => (
    <Stack.Navigator
        initialRouteName="Home"
        screenOptions={SCREEN_OPTIONS}
        screenLayout={guarded}
    >
        {Object.entries(SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
        ))}
    </Stack.Navigator>
);

export default MainStack;
