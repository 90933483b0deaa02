import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

export const STACK_SCREEN_OPTIONS = { headerShown: false };
