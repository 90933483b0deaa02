import { shouldWarnAboutVenue } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { NoticeBar } from '../../components/NoticeBar';
import { Caption, Text } from '../../components/Text';
import { createDirectionsUrl } from '../../lib/createDirectionsUrl';
import { formatDirection, formatVenueDistance } from '../../lib/formatDistance';
import { joinDetails } from '../../lib/joinDetails';
import { useVenueLocation } from '../../queries/useVenue';
import { showToast } from '../../store/toastStore';
import { layout, spacing } from '../../theme';

export function VenueHeading({ venue }) {
  const { t } = useTranslation();
  const location = useVenueLocation(venue);
  const { CANT_FIND, NOT_EXIST } = venue.reviewCounts;
  return (
    <View style={styles.heading}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text role="heading" variant="subtitle">
            {venue.name}
          </Text>
          {location && (
            <Caption>
              {joinDetails(formatVenueDistance(location), formatDirection(location.bearingDegrees))}
            </Caption>
          )}
        </View>
        <IconButton
          variant="outlined"
          icon="navigate"
          label={t('venue.directions')}
          onPress={() =>
            Linking.openURL(createDirectionsUrl(venue)).catch(() =>
              showToast({ tone: 'warning', title: t('venue.noMapsApp') }),
            )
          }
        />
      </View>
      {shouldWarnAboutVenue(venue.reviewCounts) && (
        <NoticeBar
          isRounded
          icon="warning"
          message={t('venue.warning', { reviewCount: CANT_FIND + NOT_EXIST })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingTop: spacing.sm },
});
