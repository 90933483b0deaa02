import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CollectionScreen } from '../screens/collection/CollectionScreen';
import { NearbyScreen } from '../screens/nearby/NearbyScreen';
import { MeScreen } from '../screens/player/MeScreen';
import { RanksScreen } from '../screens/ranks/RanksScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function HomeTabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Ranks" component={RanksScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
