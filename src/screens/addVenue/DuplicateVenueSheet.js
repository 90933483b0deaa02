import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { VenueMarker } from '../../components/VenueMarker';
import { formatVenueDistance } from '../../lib/formatDistance';

export function DuplicateVenueSheet({ duplicates, onOpenVenue, onConfirm, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('addVenue.duplicateTitle')}
      message={t('addVenue.duplicateMessage')}
      onClose={onClose}
    >
      <View>
        {duplicates.map((venue) => (
          <ListRow
            key={venue.id}
            leading={<VenueMarker />}
            title={venue.name}
            subtitle={formatVenueDistance(venue)}
            trailing={
              <Button
                isCompact
                label={t('addVenue.openDuplicate')}
                accessibilityLabel={t('addVenue.openDuplicateLabel', { name: venue.name })}
                onPress={() => onOpenVenue(venue.id)}
              />
            }
          />
        ))}
      </View>
      <Button variant="secondary" label={t('addVenue.duplicateConfirm')} onPress={onConfirm} />
    </Sheet>
  );
}
