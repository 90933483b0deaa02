import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

export function AddVenueButton({ variant = 'secondary' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant={variant}
      icon="add"
      label={t('addVenue.title')}
      onPress={() => navigation.navigate('AddVenue')}
    />
  );
}
