import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { createQueryClient } from "../Api/queryCache";
import SignInScreen from "../Screens/signIn/SignInScreen";

const SignedOut = () => {
    const [queryClient] = useState(createQueryClient);
    return (
        <QueryClientProvider client={queryClient}>
            <SignInScreen />
        </QueryClientProvider>
    );
};

export default SignedOut;
