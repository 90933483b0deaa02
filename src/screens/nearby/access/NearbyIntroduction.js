import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconLine } from '../../../components/IconLine';
import { useRequestLocationPermission } from '../../../queries/useLocationAccess';
import { useSetDiscoverable } from '../../../queries/useProfile';
import { spacing } from '../../../theme';

/** Explains the use of the location and asks about discoverability before the system's prompt. */
export function NearbyIntroduction() {
  const { t } = useTranslation();
  const requestPermissionMutation = useRequestLocationPermission();
  const setDiscoverableMutation = useSetDiscoverable({
    onSaved: () => requestPermissionMutation.mutate(),
  });

  function getAnswerProps(isDiscoverable) {
    const isBusy =
      setDiscoverableMutation.isPending &&
      setDiscoverableMutation.variables.isDiscoverable === isDiscoverable;
    return {
      isBusy,
      isDisabled: setDiscoverableMutation.isPending && !isBusy,
      onPress: () => setDiscoverableMutation.mutate({ isDiscoverable }),
    };
  }

  return (
    <EmptyState icon="radar" title={t('locationAccess.introTitle')}>
      <View style={styles.facts}>
        <IconLine icon="location" text={t('locationAccess.introRadius')} />
        <IconLine icon="shield" text={t('locationAccess.introFuzzing')} />
        <IconLine icon="clock" text={t('locationAccess.introExpiry')} />
      </View>
      <Button label={t('locationAccess.accept')} {...getAnswerProps(true)} />
      <Button variant="secondary" label={t('locationAccess.decline')} {...getAnswerProps(false)} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm, paddingBottom: spacing.sm },
});
