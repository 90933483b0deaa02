import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { OptionTile } from '../../../components/OptionTile';
import { useDisputeMatchResult } from '../../../queries/useBattleActions';
import { colors, layout } from '../../../theme';

/** Disputes one of `matches`, which voids the whole battle. */
export function DisputeSheet({ battle, matches, onClose }) {
  const { t } = useTranslation();
  const disputeMutation = useDisputeMatchResult();
  const [matchResultId, setMatchResultId] = useState(matches[0].id);
  return (
    <ConfirmationSheet
      isDestructive
      title={t('results.disputeTitle')}
      message={t('results.disputeMessage')}
      confirmLabel={t('results.dispute')}
      isBusy={disputeMutation.isPending}
      onConfirm={() => disputeMutation.mutate({ battleId: battle.id, matchResultId })}
      onClose={onClose}
    >
      {matches.length > 1 && (
        <View role="radiogroup" style={layout.stack}>
          {matches.map((match) => (
            <OptionTile
              key={match.id}
              label={t('results.disputeChoice', {
                matchNumber: battle.matchResults.indexOf(match) + 1,
              })}
              color={colors.danger}
              isSelected={match.id === matchResultId}
              onPress={() => setMatchResultId(match.id)}
            />
          ))}
        </View>
      )}
    </ConfirmationSheet>
  );
}
