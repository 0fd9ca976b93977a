import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useNearMe } from '@/hooks/useNearMe';
import { useRadarMap } from '@/hooks/useRadarMap';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { selectDayLoadState } from '@/store/selectors/events';
import { selectIsOffline } from '@/store/slices/connectivity';
import { createPin } from '@/utils/mapGeometry';

import { EventListSheet } from './EventListSheet';
import { NearbySheet } from './NearbySheet';
import { RadarControls } from './RadarControls';
import { RadarStatus } from './RadarStatus';
import { SelectionSheet } from './SelectionSheet';

const MAX_SHEET_HEIGHT = 310;
const MAX_SHEET_HEIGHT_RATIO = 0.37;

export function RadarScreen(): ReactElement {
  const styles = useStyles();
  const { EventMap } = useServices();
  const translator = useTranslator();
  const { t } = translator;
  const nearMe = useNearMe();
  const position = nearMe.fix?.position ?? null;
  const { events, pins, viewport, selectedEvents, selectEvents } = useRadarMap(position);
  const hasData = useAppSelector((state) => selectDayLoadState(state).hasData);
  const [isListOpen, setIsListOpen] = useState(false);
  const [hasMissingTiles, setHasMissingTiles] = useState(false);
  const [controlsHeight, setControlsHeight] = useState(0);
  const windowHeight = useWindowDimensions().height;
  const sheetHeight = Math.min(MAX_SHEET_HEIGHT, windowHeight * MAX_SHEET_HEIGHT_RATIO);
  const layout = { controlsHeight, sheetHeight };

  if (isListOpen && events.length === 0) setIsListOpen(false);

  function closeSheets(): void {
    selectEvents([]);
    setIsListOpen(false);
  }

  function renderBottomPanel(): ReactElement {
    if (selectedEvents.length > 0) {
      return (
        <SelectionSheet
          layout={layout}
          events={selectedEvents}
          position={position}
          onClose={() => selectEvents([])}
        />
      );
    }
    if (nearMe.fix && hasData) {
      return <NearbySheet layout={layout} events={events} fix={nearMe.fix} nearMe={nearMe} />;
    }
    if (isListOpen) {
      return (
        <EventListSheet
          layout={layout}
          title={t('radar.eventCount', { count: events.length })}
          events={events}
          position={position}
          isInitiallyExpanded
          onClose={closeSheets}
        />
      );
    }
    return (
      <RadarStatus
        nearMe={nearMe}
        eventCount={events.length}
        onOpenList={() => setIsListOpen(true)}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <EventMap
        {...layout}
        pins={pins}
        selectedPins={selectedEvents.map(createPin)}
        userPosition={position}
        viewport={viewport}
        isOffline={useAppSelector(selectIsOffline)}
        theme={useTheme()}
        translator={translator}
        onSelect={selectEvents}
        onMissingTilesChange={setHasMissingTiles}
        onOpenLink={useDeviceActions().openLink}
      />
      <RadarControls
        nearMe={nearMe}
        hasMissingTiles={hasMissingTiles}
        onAreaChange={closeSheets}
        onHeightChange={setControlsHeight}
      />
      {renderBottomPanel()}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
}));
