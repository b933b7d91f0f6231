import {
    createNativeStackNavigator,
    type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import type { SignInCalls } from '@/api/resources/account/signIn';
import { PrivacyScreen } from '@/components/account/PrivacyScreen';
import { SignInCodeScreen } from '@/components/account/SignInCodeScreen';
import { WelcomeScreen } from '@/components/account/WelcomeScreen';
import { useContact } from '@/screenData/account/contact';
import {
    type CodeRequest,
    leaveCodeScreen,
    useSignInCodeData,
    useWelcomeData,
} from '@/screenData/account/signIn';
import type { AwaitedCode } from '@/stores/account/awaitedCode';

import { NavigationRoot, STACK_HEADER } from './NavigationRoot';
import type { SignInParams } from './params';
import { signInLinking } from './signInAddresses';

const Stack = createNativeStackNavigator<SignInParams>();

interface Props {
    calls: SignInCalls;
    notice: string | null;
}

function WelcomeRoute({
    calls,
    notice,
    onAsked,
    navigation,
}: Props &
    NativeStackScreenProps<SignInParams, 'Welcome'> & {
        onAsked(request: CodeRequest): void;
    }) {
    const data = useWelcomeData(calls, (request) => {
        onAsked(request);
        navigation.navigate('SignInCode');
    });
    return (
        <WelcomeScreen
            {...data}
            notice={notice}
            onOpenPrivacy={() => navigation.navigate('Privacy')}
        />
    );
}

function SignInCodeRoute({ calls, request }: Props & { request: CodeRequest }) {
    return <SignInCodeScreen {...useSignInCodeData(calls, request)} />;
}

function PrivacyRoute({ calls }: Props) {
    return <PrivacyScreen contact={useContact(calls)} />;
}

const ON_CODE_SCREEN = {
    routes: [{ name: 'Welcome' }, { name: 'SignInCode' }],
};

export function SignInStack({
    awaited,
    ...props
}: Props & { awaited: AwaitedCode | null }) {
    // Not a param, since it holds the user's e-mail address.
    const [request, setRequest] = useState<CodeRequest | null>(awaited);
    const linking = useMemo(() => signInLinking(request !== null), [request]);
    return (
        <NavigationRoot
            linking={linking}
            initialState={awaited ? ON_CODE_SCREEN : undefined}
        >
            <Stack.Navigator screenOptions={STACK_HEADER}>
                <Stack.Screen name="Welcome" options={{ headerShown: false }}>
                    {(route) => (
                        <WelcomeRoute
                            {...props}
                            {...route}
                            onAsked={setRequest}
                        />
                    )}
                </Stack.Screen>
                <Stack.Screen
                    name="SignInCode"
                    options={{ title: 'Your code' }}
                    listeners={{ beforeRemove: leaveCodeScreen }}
                >
                    {() =>
                        request && (
                            <SignInCodeRoute {...props} request={request} />
                        )
                    }
                </Stack.Screen>
                <Stack.Screen name="Privacy">
                    {() => <PrivacyRoute {...props} />}
                </Stack.Screen>
            </Stack.Navigator>
        </NavigationRoot>
    );
}
