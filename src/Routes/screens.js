import ExportScreen from "../Screens/books/ExportScreen";
import ImportScreen from "../Screens/books/ImportScreen";
import OverviewScreen from "../Screens/home/OverviewScreen";
import InventoryScreen from "../Screens/inventory/InventoryScreen";
import ItemScreen from "../Screens/inventory/ItemScreen";
import NewItemScreen from "../Screens/inventory/NewItemScreen";
import CameraScreen from "../Screens/scan/CameraScreen";
import ScanHistoryScreen from "../Screens/scan/ScanHistoryScreen";
import ScanResultScreen from "../Screens/scan/ScanResultScreen";

/** Every screen of a signed-in account, by route name. */
export const SCREENS = {
    Camera: CameraScreen,
    Export: ExportScreen,
    Home: OverviewScreen,
    Import: ImportScreen,
    Inventory: InventoryScreen,
    Item: ItemScreen,
    NewItem: NewItemScreen,
    ScanHistory: ScanHistoryScreen,
    ScanResult: ScanResultScreen,
};
