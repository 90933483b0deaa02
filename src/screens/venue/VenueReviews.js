import { VERDICTS } from '@gatuo/functions/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Icon } from '../../components/Icon';
import { OptionTile } from '../../components/OptionTile';
import { Section } from '../../components/Section';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOwnVerdict, useReviewVenue } from '../../queries/useVenue';
import { showToast } from '../../store/toastStore';
import { colors, layout, sizes, spacing } from '../../theme';

const VERDICT_STYLES = {
  NORMAL: { icon: 'success', color: colors.accent },
  CANT_FIND: { icon: 'question', color: colors.warning },
  NOT_EXIST: { icon: 'cancelled', color: colors.danger },
};

export function VenueReviews({ venue }) {
  const { t } = useTranslation();
  const ownVerdict = useOwnVerdict(venue.id);
  const reviewMutation = useReviewVenue();
  const notExistSheet = useDisclosure();
  const totalCount = VERDICTS.reduce((sum, verdict) => sum + venue.reviewCounts[verdict], 0);

  function submitReview(verdict) {
    notExistSheet.close();
    reviewMutation.mutate(
      { venueId: venue.id, verdict },
      { onSuccess: () => showToast({ title: t('venueReviews.saved') }) },
    );
  }

  function selectVerdict(verdict) {
    if (verdict === ownVerdict) return;
    // This verdict can hide the venue for good, so a stray tap must not send it.
    if (verdict === 'NOT_EXIST') notExistSheet.open();
    else submitReview(verdict);
  }

  return (
    <Section
      title={t('venueReviews.title')}
      note={
        totalCount > 0
          ? t('venueReviews.total', { reviewCount: totalCount })
          : t('venueReviews.none')
      }
    >
      <View role="radiogroup" aria-label={t('venueReviews.title')} style={layout.columns}>
        {VERDICTS.map((verdict) => {
          const { icon, color } = VERDICT_STYLES[verdict];
          const name = t(`venueReviews.verdicts.${verdict}`);
          const reviewCount = venue.reviewCounts[verdict];
          const isSending =
            reviewMutation.isPending && reviewMutation.variables.verdict === verdict;
          return (
            <OptionTile
              key={verdict}
              label={`${name} ${reviewCount}`}
              accessibilityLabel={t('venueReviews.optionLabel', { verdict: name, reviewCount })}
              color={color}
              isSelected={verdict === ownVerdict}
              isDisabled={reviewMutation.isPending}
              onPress={() => selectVerdict(verdict)}
              style={styles.option}
            >
              {isSending ? (
                <ActivityIndicator color={color} />
              ) : (
                <Icon name={icon} size={18} color={color} />
              )}
            </OptionTile>
          );
        })}
      </View>
      {notExistSheet.isOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('venueReviews.notExistTitle')}
          message={t('venueReviews.notExistMessage')}
          confirmLabel={t('venueReviews.notExistConfirm')}
          onConfirm={() => submitReview('NOT_EXIST')}
          onClose={notExistSheet.close}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
  },
});
