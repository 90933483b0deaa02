import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOwnPlayer } from '../../queries/useProfile';
import { colors, layout } from '../../theme';
import { SignOutSheet } from '../settings/SignOutSheet';

export function MeScreen() {
  const { t } = useTranslation();
  const ownPlayer = useOwnPlayer();
  const signOutSheet = useDisclosure();
  const player = ownPlayer.data;

  return (
    <Screen>
      <View style={layout.content}>
        {player ? (
          <ListRow
            leading={<Avatar player={player} size={60} color={colors.accent} hasGlow />}
            title={player.nickname}
            subtitle={t(`counties.${player.county}`)}
          />
        ) : (
          <QueryState isInline query={ownPlayer} skeleton={<ListSkeleton rowCount={1} />} />
        )}
        <Button
          variant="secondary"
          icon="signOut"
          label={t('signOut.action')}
          onPress={signOutSheet.open}
        />
      </View>
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
    </Screen>
  );
}
