import AnalyticsScreen from "../Screens/analytics/AnalyticsScreen";
import AssistantScreen from "../Screens/assistant/AssistantScreen";
import PaywallScreen from "../Screens/billing/PaywallScreen";
import ExpenseScreen from "../Screens/expenses/ExpenseScreen";
import ExpensesScreen from "../Screens/expenses/ExpensesScreen";
import GoalsScreen from "../Screens/goals/GoalsScreen";
import HaulScreen from "../Screens/hauls/HaulScreen";
import OverviewScreen from "../Screens/home/OverviewScreen";
import ExportScreen from "../Screens/importExport/ExportScreen";
import ImportScreen from "../Screens/importExport/ImportScreen";
import EditItemScreen from "../Screens/inventory/edit/EditItemScreen";
import InventoryScreen from "../Screens/inventory/InventoryScreen";
import ItemScreen from "../Screens/inventory/ItemScreen";
import NewItemScreen from "../Screens/inventory/NewItemScreen";
import SellTogetherScreen from "../Screens/inventory/order/SellTogetherScreen";
import PriceCheckScreen from "../Screens/inventory/priceCheck/PriceCheckScreen";
import NoticesScreen from "../Screens/notices/NoticesScreen";
import YearReportScreen from "../Screens/report/YearReportScreen";
import AddPhotoScreen from "../Screens/scan/AddPhotoScreen";
import CameraScreen from "../Screens/scan/CameraScreen";
import ScanHistoryScreen from "../Screens/scan/ScanHistoryScreen";
import ScanResultScreen from "../Screens/scan/ScanResultScreen";
import ShelfScreen from "../Screens/scan/ShelfScreen";
import ShelfSummaryScreen from "../Screens/scan/ShelfSummaryScreen";
import DeleteAccountScreen from "../Screens/settings/DeleteAccountScreen";
import PasskeysScreen from "../Screens/settings/PasskeysScreen";
import PlatformsScreen from "../Screens/settings/PlatformsScreen";
import SettingsScreen from "../Screens/settings/SettingsScreen";

/** Every screen of a signed-in account, by route name. */
export const SCREENS = {
    AddPhoto: AddPhotoScreen,
    Analytics: AnalyticsScreen,
    Assistant: AssistantScreen,
    Camera: CameraScreen,
    DeleteAccount: DeleteAccountScreen,
    EditItem: EditItemScreen,
    Expense: ExpenseScreen,
    Expenses: ExpensesScreen,
    Export: ExportScreen,
    Goals: GoalsScreen,
    Haul: HaulScreen,
    Home: OverviewScreen,
    Import: ImportScreen,
    Inventory: InventoryScreen,
    Item: ItemScreen,
    NewItem: NewItemScreen,
    Notices: NoticesScreen,
    Passkeys: PasskeysScreen,
    Paywall: PaywallScreen,
    Platforms: PlatformsScreen,
    PriceCheck: PriceCheckScreen,
    ScanHistory: ScanHistoryScreen,
    ScanResult: ScanResultScreen,
    SellTogether: SellTogetherScreen,
    Settings: SettingsScreen,
    Shelf: ShelfScreen,
    ShelfSummary: ShelfSummaryScreen,
    YearReport: YearReportScreen,
};
