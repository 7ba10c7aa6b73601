import { useIsOnline } from "../../Api/connection";
import { useShareLedger, useShareReport } from "../../Api/report";
import ButtonPair from "../../Components/ButtonPair";
import ErrorNotice from "../../Components/ErrorNotice";

const ShareButtons = ({ year }) => {
    const isOnline = useIsOnline();
    const pdf = useShareReport();
    const rows = useShareLedger();
    const buttonOf = (sharing, other) => ({
        disabled: !isOnline || other.isPending,
        busy: sharing.isPending,
        onPress() {
            other.reset();
            sharing.mutate(year);
        },
    });

    return (
        <>
            <ErrorNotice error={pdf.error ?? rows.error} />
            <ButtonPair
                lesser={{
                    label: "Share rows",
                    icon: "grid",
                    ...buttonOf(rows, pdf),
                }}
                main={{
                    label: "Share PDF",
                    icon: "share",
                    ...buttonOf(pdf, rows),
                }}
            />
        </>
    );
};

export default ShareButtons;
