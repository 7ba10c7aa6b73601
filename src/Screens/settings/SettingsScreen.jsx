import { useIsOnline } from "../../Api/connection";
import LegalLinks from "../../Components/LegalLinks";
import Notice from "../../Components/Notice";
import Screen from "../../Components/Screen";
import PlanSection from "../billing/PlanSection";
import AccountGroup from "./AccountGroup";
import BuyingGroup from "./BuyingGroup";
import SellingGroup from "./SellingGroup";

const SettingsScreen = () => {
    const isOnline = useIsOnline();
    return (
        <Screen title="Settings">
            {!isOnline && (
                <Notice
                    tone="caution"
                    icon="cloud-off"
                    message="Offline. Changing a setting needs a signal."
                />
            )}
            <BuyingGroup />
            <SellingGroup />
            <PlanSection />
            <AccountGroup />
            <LegalLinks />
        </Screen>
    );
};

export default SettingsScreen;
