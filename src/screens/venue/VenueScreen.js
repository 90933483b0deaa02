import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FindBattleButton } from '../../components/FindBattleButton';
import { Footer } from '../../components/Footer';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { useRefetchActiveQueries } from '../../queries/useRefetchActiveQueries';
import { useVenue } from '../../queries/useVenue';
import { colors, layout, spacing } from '../../theme';
import { VenueGallery } from './photos/VenueGallery';
import { VenueBattles } from './VenueBattles';
import { VenueHeading } from './VenueHeading';
import { VenueReviews } from './VenueReviews';

export function VenueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const venueQuery = useVenue(route.params.venueId);
  const venue = venueQuery.data;

  const refetchActiveQueries = useRefetchActiveQueries();

  function openBattleForm(type) {
    navigation.navigate('CreateBattle', { venue, type });
  }

  function renderContent() {
    if (venueQuery.isHidden) {
      return (
        <EmptyState
          icon="locationOff"
          color={colors.venue}
          title={t('venue.hiddenTitle')}
          message={t('venue.hiddenMessage')}
        >
          <FindBattleButton label={t('venue.backToNearby')} />
        </EmptyState>
      );
    }
    if (!venue)
      return <QueryState query={venueQuery} skeleton={<ListSkeleton heroHeight={168} />} />;
    return (
      <>
        <ScrollView
          contentContainerStyle={styles.content}
          refreshControl={<PullToRefresh onRefresh={refetchActiveQueries} />}
        >
          <VenueGallery venue={venue} />
          <VenueHeading venue={venue} />
          <VenueReviews venue={venue} />
          <VenueBattles venueId={venue.id} />
        </ScrollView>
        <Footer>
          <Button
            variant="secondary"
            icon="calendar"
            label={t('battle.types.SCHEDULED')}
            onPress={() => openBattleForm('SCHEDULED')}
            style={layout.fill}
          />
          <Button
            icon="flash"
            label={t('battle.startNow')}
            onPress={() => openBattleForm('INSTANT')}
            style={layout.fill}
          />
        </Footer>
      </>
    );
  }

  return <Screen header={<ScreenHeader title={t('venue.title')} />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.sm },
});
