import {
    createNativeStackNavigator,
    type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { SignInCalls } from '@/api/resources/signIn';
import { Privacy } from '@/components/screens/Privacy';
import { SignInCode } from '@/components/screens/SignInCode';
import { Welcome } from '@/components/screens/Welcome';
import { useContact } from '@/screenData/contact';
import {
    leaveCodeScreen,
    useSignInCodeData,
    useWelcomeData,
} from '@/screenData/signIn';
import type { AwaitedCode } from '@/stores/awaitedCode';

import { NavigationRoot, STACK_HEADER } from './NavigationRoot';
import type { SignInParams } from './params';

const Stack = createNativeStackNavigator<SignInParams>();

interface Props {
    calls: SignInCalls;
    notice: string | null;
}

type RouteProps<Name extends keyof SignInParams> = Props &
    NativeStackScreenProps<SignInParams, Name>;

function WelcomeRoute({ calls, notice, navigation }: RouteProps<'Welcome'>) {
    const data = useWelcomeData(calls, (request) =>
        navigation.navigate('SignInCode', request)
    );
    return (
        <Welcome
            {...data}
            notice={notice}
            onOpenPrivacy={() => navigation.navigate('Privacy')}
        />
    );
}

function SignInCodeRoute({ calls, route }: RouteProps<'SignInCode'>) {
    return <SignInCode {...useSignInCodeData(calls, route.params)} />;
}

function PrivacyRoute({ calls }: Props) {
    return <Privacy contact={useContact(calls)} />;
}

const onCodeScreen = (params: AwaitedCode) => ({
    routes: [{ name: 'Welcome' }, { name: 'SignInCode', params }],
});

export function SignInStack({
    awaited,
    ...props
}: Props & { awaited: AwaitedCode | null }) {
    return (
        <NavigationRoot
            initialState={awaited ? onCodeScreen(awaited) : undefined}
        >
            <Stack.Navigator screenOptions={STACK_HEADER}>
                <Stack.Screen name="Welcome" options={{ headerShown: false }}>
                    {(route) => <WelcomeRoute {...props} {...route} />}
                </Stack.Screen>
                <Stack.Screen
                    name="SignInCode"
                    options={{ title: 'Your code' }}
                    listeners={{ beforeRemove: leaveCodeScreen }}
                >
                    {(route) => <SignInCodeRoute {...props} {...route} />}
                </Stack.Screen>
                <Stack.Screen name="Privacy">
                    {() => <PrivacyRoute {...props} />}
                </Stack.Screen>
            </Stack.Navigator>
        </NavigationRoot>
    );
}
