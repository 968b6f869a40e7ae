import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DashboardScreen } from '../Dashboard/DashboardScreen';
import { HomeScreen } from '../Home/HomeScreen';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();
const screenOptions = { headerShown: false };

export function SignedOutStack() {
  return null;
}

export function SignedInStack() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
    </Stack.Navigator>
  );
}
