import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NoticeBar } from '../../components/NoticeBar';
import { Sheet } from '../../components/Sheet';
import { Caption, Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getErrorMessage } from '../../lib/getErrorMessage';
import { useOwnTops } from '../../queries/useOwnTops';
import { useTopActions } from '../../queries/useTopActions';
import { colors, layout } from '../../theme';

function RefusedEditCard({ edit, canRetry }) {
  const { t } = useTranslation();
  const { retryEdit, retryEditWithoutPhoto, discardEdit } = useTopActions();
  const partsText = (edit.top ?? edit.changes)?.partsText;
  return (
    <Card style={layout.stack}>
      <Text variant="label">{t(`refusedEdits.types.${edit.type}`, { name: edit.name })}</Text>
      <Caption color={colors.warning}>{getErrorMessage(edit)}</Caption>
      {partsText ? <Caption selectable>{partsText}</Caption> : null}
      <View style={styles.actions}>
        {canRetry && (
          <Button
            isCompact
            variant="light"
            label={t('common.retry')}
            onPress={() => retryEdit(edit)}
          />
        )}
        {canRetry && edit.newPhotoKey && (
          <Button
            isCompact
            variant="secondary"
            label={t('refusedEdits.retryWithoutPhoto')}
            onPress={() => retryEditWithoutPhoto(edit)}
          />
        )}
        <Button
          isCompact
          variant="danger"
          label={t('refusedEdits.discard')}
          onPress={() => discardEdit(edit)}
        />
      </View>
    </Card>
  );
}

/** Lists the `edits` that the server refused until the player retries or discards each. */
export function RefusedEditsNotice({ edits }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const tops = useOwnTops().data;

  // An update can succeed once its top exists, which a retried create may bring about.
  function canRetry({ type, topId }) {
    return type !== 'UPDATE' || tops?.some(({ id }) => id === topId);
  }
  return (
    <>
      <NoticeBar
        icon="warning"
        message={t('refusedEdits.notice', { editCount: edits.length })}
        action={{ label: t('refusedEdits.review'), onPress: sheet.open }}
      />
      {sheet.isOpen && (
        <Sheet
          title={t('refusedEdits.title')}
          message={t('refusedEdits.message')}
          onClose={sheet.close}
        >
          {edits.map((edit) => (
            <RefusedEditCard key={edit.id} edit={edit} canRetry={canRetry(edit)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { ...layout.row, flexWrap: 'wrap' },
});
