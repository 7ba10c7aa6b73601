import AnalyticsScreen from "../Screens/analytics/AnalyticsScreen";
import AssistantScreen from "../Screens/assistant/AssistantScreen";
import PaywallScreen from "../Screens/billing/PaywallScreen";
import ExportScreen from "../Screens/books/ExportScreen";
import ImportScreen from "../Screens/books/ImportScreen";
import GoalsScreen from "../Screens/goals/GoalsScreen";
import OverviewScreen from "../Screens/home/OverviewScreen";
import InventoryScreen from "../Screens/inventory/InventoryScreen";
import ItemScreen from "../Screens/inventory/ItemScreen";
import NewItemScreen from "../Screens/inventory/NewItemScreen";
import CameraScreen from "../Screens/scan/CameraScreen";
import ScanHistoryScreen from "../Screens/scan/ScanHistoryScreen";
import ScanResultScreen from "../Screens/scan/ScanResultScreen";
import DeleteAccountScreen from "../Screens/settings/DeleteAccountScreen";
import PasskeysScreen from "../Screens/settings/PasskeysScreen";
import PlatformsScreen from "../Screens/settings/PlatformsScreen";
import SettingsScreen from "../Screens/settings/SettingsScreen";

/** Every screen of a signed-in account, by route name. */
export const SCREENS = {
    Analytics: AnalyticsScreen,
    Assistant: AssistantScreen,
    Camera: CameraScreen,
    DeleteAccount: DeleteAccountScreen,
    Export: ExportScreen,
    Goals: GoalsScreen,
    Home: OverviewScreen,
    Import: ImportScreen,
    Inventory: InventoryScreen,
    Item: ItemScreen,
    NewItem: NewItemScreen,
    Passkeys: PasskeysScreen,
    Paywall: PaywallScreen,
    Platforms: PlatformsScreen,
    ScanHistory: ScanHistoryScreen,
    ScanResult: ScanResultScreen,
    Settings: SettingsScreen,
};
