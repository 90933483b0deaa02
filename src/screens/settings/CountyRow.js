import { getNextCountyChangeAt, isCountyLocked, MINUTE_MS } from '@gatuo/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { CountyGrid } from '../../components/CountyGrid';
import { LinkRow } from '../../components/SettingsGroup';
import { Sheet } from '../../components/Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { formatDate, formatDateTime } from '../../lib/formatTime';
import { useChangeCounty } from '../../queries/useProfile';
import { showToast } from '../../store/toastStore';

function CountyConfirmation({ county, nowMs, onClose }) {
  const { t } = useTranslation();
  const changeCountyMutation = useChangeCounty();
  const texts = {
    county: t(`counties.${county}`),
    nextChangeDate: formatDate(getNextCountyChangeAt(nowMs)),
  };

  function handleSuccess() {
    onClose();
    showToast({ title: t('countyChange.changed', texts) });
  }

  return (
    <ConfirmationSheet
      title={t('countyChange.confirmTitle', texts)}
      message={t('countyChange.confirmMessage', texts)}
      confirmLabel={t('countyChange.confirm')}
      isBusy={changeCountyMutation.isPending}
      onConfirm={() => changeCountyMutation.mutate({ county }, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}

export function CountyRow({ player }) {
  const { t } = useTranslation();
  const nowMs = useNow(MINUTE_MS);
  const picker = useDisclosure();
  const [chosenCounty, setChosenCounty] = useState(null);
  const nextChangeAt = getNextCountyChangeAt(player.countyChangedAt);
  const isLocked = isCountyLocked(player.countyChangedAt, nowMs);
  const lockText = isLocked
    ? t('countyChange.lockedUntil', { nextChangeTime: formatDateTime(nextChangeAt) })
    : undefined;

  function showLockToast() {
    showToast({
      tone: 'warning',
      icon: 'lock',
      title: t('errors.COUNTY_LOCKED'),
      message: lockText,
    });
  }

  function chooseCounty(county) {
    picker.close();
    if (county !== player.county) setChosenCounty(county);
  }

  return (
    <>
      <LinkRow
        icon="location"
        title={t('profile.county')}
        hint={lockText}
        value={t(`counties.${player.county}`)}
        isLocked={isLocked}
        onPress={isLocked ? showLockToast : picker.open}
      />
      {picker.isOpen && (
        <Sheet
          title={t('countyChange.title')}
          message={t('errors.COUNTY_LOCKED')}
          onClose={picker.close}
        >
          <CountyGrid value={player.county} onChange={chooseCounty} />
        </Sheet>
      )}
      {chosenCounty && (
        <CountyConfirmation
          county={chosenCounty}
          nowMs={nowMs}
          onClose={() => setChosenCounty(null)}
        />
      )}
    </>
  );
}
