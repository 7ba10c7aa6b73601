import LegalLinks from "../../Components/LegalLinks";
import OfflineNotice from "../../Components/OfflineNotice";
import Screen from "../../Components/Screen";
import PlanSection from "../billing/PlanSection";
import AccountGroup from "./AccountGroup";
import BuyingGroup from "./BuyingGroup";
import SellingGroup from "./SellingGroup";

const SettingsScreen = () => (
    <Screen title="Settings">
        <OfflineNotice message="Changing a setting needs a signal." />
        <BuyingGroup />
        <SellingGroup />
        <PlanSection />
        <AccountGroup />
        <LegalLinks />
    </Screen>
);

export default SettingsScreen;
