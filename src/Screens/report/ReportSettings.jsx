import { rateText } from "@tagworth/rules/distances";
import { useState } from "react";
import Group from "../../Components/Group";
import LinkRow from "../../Components/LinkRow";
import RateSheet from "../expenses/RateSheet";
import TaxYearRow from "./TaxYearRow";

const ReportSettings = ({ report: { year, distanceRate } }) => {
    const [isSettingRate, setIsSettingRate] = useState(false);
    return (
        <>
            <Group title="Report settings">
                <TaxYearRow />
                <LinkRow
                    icon="navigation"
                    title="Mileage rate"
                    detail={
                        distanceRate
                            ? rateText(distanceRate)
                            : "Not set for this year"
                    }
                    onPress={() => setIsSettingRate(true)}
                />
            </Group>
            <RateSheet
                year={year}
                visible={isSettingRate}
                onClose={() => setIsSettingRate(false)}
            />
        </>
    );
};

export default ReportSettings;
