import { createDrawerNavigator } from "@react-navigation/drawer";
import {
    getFocusedRouteNameFromRoute,
    NavigationContainer,
} from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useTimeZoneSync } from "../stores/account";
import { useNoticeToast } from "../stores/notices";
import { useRetryWhenPaidFor } from "../stores/scans";
import MainStack from "./MainStack";
import Menu from "./Menu";

const Drawer = createDrawerNavigator();

const drawerContent = ({ navigation }) => <Menu navigation={navigation} />;

const optionsFor = ({ route }) => ({
    title: "Tagworth",
    headerShown: false,
    drawerType: "front",
    drawerStyle: styles.drawer,
    // Elsewhere, a swipe from the edge means "back".
    swipeEnabled: (getFocusedRouteNameFromRoute(route) ?? "Home") === "Home",
});

const MenuDrawer = () => {
    useTimeZoneSync();
    useNoticeToast();
    useRetryWhenPaidFor();
    return (
        <NavigationContainer>
            <Drawer.Navigator drawerContent={drawerContent}>
                <Drawer.Screen
                    name="Main"
                    component={MainStack}
                    options={optionsFor}
                />
            </Drawer.Navigator>
        </NavigationContainer>
    );
};

export default MenuDrawer;

const styles = StyleSheet.create({
    drawer: { width: 280, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
