import PurchaseWatcher from "../Screens/billing/PurchaseWatcher";
import ScannedItemsWatcher from "../Screens/hauls/ScannedItemsWatcher";
import PendingScansWatcher from "../Screens/scan/PendingScansWatcher";
import AccountProvider from "../stores/AccountProvider";
import MenuDrawer from "./MenuDrawer";

const SignedIn = ({ scope }) => (
    <AccountProvider scope={scope}>
        <PurchaseWatcher />
        <PendingScansWatcher />
        <ScannedItemsWatcher />
        <MenuDrawer />
    </AccountProvider>
);

export default SignedIn;
