import type { ReactElement } from 'react';
import type { ListRenderItemInfo } from '@shopify/flash-list';

import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDay, selectDayLoadState, selectFilteredEvents } from '@/store/selectors/events';
import { selectEventListItems } from '@/store/selectors/start';
import { selectEventFilters } from '@/store/slices/browse';
import { refreshDayLists } from '@/store/thunks/events';
import type { EventListItem } from '@/utils/eventListItems';

import { EventListHeading } from './EventListHeading';
import { StartCarousels } from './StartCarousels';
import { StartHeader } from './StartHeader';
import { StartListItem } from './StartListItem';
import { StartPlaceholder } from './StartPlaceholder';

function renderItem({ item }: ListRenderItemInfo<EventListItem>): ReactElement {
  return <StartListItem item={item} />;
}

export function StartScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const items = useAppSelector(selectEventListItems);
  const eventCount = useAppSelector(selectFilteredEvents).length;
  const isIncomplete = useAppSelector((state) => selectDayLoadState(state).error !== undefined);
  const selectionKey = JSON.stringify([
    useAppSelector(selectDay),
    useAppSelector(selectEventFilters),
  ]);
  const refreshProps = usePullToRefresh(() => dispatch(refreshDayLists()));

  return (
    <Screen>
      <StartHeader />
      <List
        {...refreshProps}
        testID="start-list"
        resetKey={selectionKey}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListEmptyComponent={StartPlaceholder}
        ListHeaderComponent={
          <>
            {isIncomplete && eventCount > 0 && (
              <Notice
                message={t('events.start.incomplete')}
                action={{ label: t('common.retry'), onPress: refreshProps.onRefresh }}
              />
            )}
            <StartCarousels key={selectionKey} />
            {eventCount > 0 && <EventListHeading eventCount={eventCount} />}
          </>
        }
      />
    </Screen>
  );
}
