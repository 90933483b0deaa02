import { ScreenBannerContext } from '../components/Screen';
import { BattleTasksProvider } from '../queries/BattleTasksProvider';
import { useSession } from '../queries/SessionContext';
import { useMatchInvalidation } from '../queries/useMatchInvalidation';
import { useOwnTops } from '../queries/useOwnTops';
import { AddVenueScreen } from '../screens/addVenue/AddVenueScreen';
import { BattleScreen } from '../screens/battle/BattleScreen';
import { CreateBattleScreen } from '../screens/battle/create/CreateBattleScreen';
import { MyBattlesScreen } from '../screens/battle/myBattles/MyBattlesScreen';
import { TaskBanner } from '../screens/battle/myBattles/TaskBanner';
import { OwnTopScreen } from '../screens/collection/OwnTopScreen';
import { PlayerCollectionScreen } from '../screens/collection/PlayerCollectionScreen';
import { PlayerTopScreen } from '../screens/collection/PlayerTopScreen';
import { TopFormScreen } from '../screens/collection/TopFormScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { BadgeCelebration } from '../screens/player/badges/BadgeCelebration';
import { PlayerScreen } from '../screens/player/PlayerScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { BlockedPlayersScreen } from '../screens/safety/BlockedPlayersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { VenuePhotosScreen } from '../screens/venue/photos/VenuePhotosScreen';
import { VenueScreen } from '../screens/venue/VenueScreen';
import { HomeTabs } from './HomeTabs';
import { Stack, STACK_SCREEN_OPTIONS } from './Stack';

const TASK_BANNER = <TaskBanner />;

/** Loads the collection and stats at start, so that they are cached before going offline. */
function OwnDataLoader() {
  useOwnTops();
  useMatchInvalidation(useSession().playerId);
  return null;
}

/** Every screen of a signed-in player who has a profile. */
export function HomeNavigator() {
  return (
    <ScreenBannerContext value={TASK_BANNER}>
      <BattleTasksProvider>
        <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="OwnTop" component={OwnTopScreen} />
          <Stack.Screen name="TopForm" component={TopFormScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="PlayerCollection" component={PlayerCollectionScreen} />
          <Stack.Screen name="PlayerTop" component={PlayerTopScreen} />
          <Stack.Screen
            name="Venue"
            component={VenueScreen}
            getId={({ params }) => params.venueId}
          />
          <Stack.Screen name="VenuePhotos" component={VenuePhotosScreen} />
          <Stack.Screen name="AddVenue" component={AddVenueScreen} />
          <Stack.Screen name="CreateBattle" component={CreateBattleScreen} />
          <Stack.Screen name="Battle" component={BattleScreen} />
          <Stack.Screen name="MyBattles" component={MyBattlesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="BlockedPlayers" component={BlockedPlayersScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
      </BattleTasksProvider>
      <OwnDataLoader />
      <BadgeCelebration />
    </ScreenBannerContext>
  );
}
