import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { VenueMarker } from '../../components/VenueMarker';
import { formatDistance } from '../../lib/formatDistance';
import { colors } from '../../theme';

export function DuplicateVenueSheet({ duplicates, onOpenVenue, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      title={t('addVenue.duplicateTitle')}
      message={t('addVenue.duplicateMessage')}
      confirmLabel={t('addVenue.duplicateConfirm')}
      {...sheetProps}
    >
      <View>
        {duplicates.map((venue) => (
          <ListRow
            key={venue.id}
            leading={<VenueMarker />}
            title={venue.name}
            subtitle={t('venue.distance', { distance: formatDistance(venue.distanceMeters) })}
            trailing={<Icon name="forward" color={colors.foregroundTertiary} />}
            onPress={() => onOpenVenue(venue.id)}
          />
        ))}
      </View>
    </ConfirmationSheet>
  );
}
