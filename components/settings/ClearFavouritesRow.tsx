import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { InfoRow } from '@/components/ui/InfoRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { clearFavourites, selectFavourites } from '@/store/slices/favourites';
import { showToast } from '@/store/slices/toast';

export function ClearFavouritesRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const count = Object.keys(useAppSelector(selectFavourites)).length;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear(): void {
    dispatch(clearFavourites());
    dispatch(showToast({ messageKey: 'settings.cleared' }));
    setIsConfirming(false);
  }

  return (
    <>
      <InfoRow
        icon="heart-off-outline"
        color="danger"
        title={t('settings.clearFavourites')}
        subtitle={t('settings.favouriteCount', { count })}
        onPress={count > 0 ? () => setIsConfirming(true) : undefined}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.clearFavourites')}
          message={t('settings.clearMessage')}
          confirmLabel={t('settings.clearConfirm')}
          onConfirm={confirmClear}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
