import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { useVenue } from '../../queries/useVenue';
import { colors, layout, spacing } from '../../theme';
import { VenueGallery } from './photos/VenueGallery';
import { VenueHeading } from './VenueHeading';
import { VenueReviews } from './VenueReviews';

export function VenueScreen({ navigation, route }) {
  const { t } = useTranslation();
  const venueQuery = useVenue(route.params.venueId);
  const venue = venueQuery.data;

  function renderContent() {
    if (venueQuery.isHidden) {
      return (
        <EmptyState
          icon="locationOff"
          color={colors.venue}
          title={t('venue.hiddenTitle')}
          message={t('venue.hiddenMessage')}
        >
          <Button
            icon="radar"
            label={t('venue.backToNearby')}
            onPress={() => navigation.popTo('Home', { screen: 'Nearby' })}
          />
        </EmptyState>
      );
    }
    if (!venue)
      return <QueryState query={venueQuery} skeleton={<ListSkeleton heroHeight={168} />} />;
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <VenueGallery venue={venue} />
        <VenueHeading venue={venue} />
        <VenueReviews venue={venue} />
      </ScrollView>
    );
  }

  return <Screen header={<ScreenHeader title={t('venue.title')} />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.sm },
});
