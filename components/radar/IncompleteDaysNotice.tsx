import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { radius } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDayLoadState } from '@/store/selectors/events';
import { refreshDayLists } from '@/store/thunks/events';

/** Shows while one of the weekend's days failed to load. */
export function IncompleteDaysNotice(): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  if (!useAppSelector((state) => selectDayLoadState(state).error)) return null;
  return (
    <View style={styles.background}>
      <Notice
        message={t('events.start.incomplete')}
        action={{ label: t('common.retry'), onPress: () => dispatch(refreshDayLists()) }}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  background: {
    alignSelf: 'stretch',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.card,
  },
}));
