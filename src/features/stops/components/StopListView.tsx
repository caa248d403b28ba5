import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { formatDistance, formatInlineRouteMile } from '../../../shared/format/travel';
import { sizes, spacing } from '../../../shared/theme';
import { removeStop } from '../../places/api/stopEdits';
import { BlockedPlaceRow, BlockedSummaryRow } from '../../places/components/BlockedRows';
import { describePlaceFit } from '../../places/utils/placeFit';
import { useOpenStop } from '../hooks/useOpenStop';
import type { PlannedTrip } from '../hooks/useRouteStops';
import { useScrollSelection } from '../hooks/useScrollSelection';
import type { StopTab } from '../hooks/useStopTab';
import type { DayEnd } from '../utils/dayEnds';
import type { ListedStop } from '../utils/listedStops';
import { buildBlockedItems, buildRouteItems, type ListItem } from '../utils/listItems';
import { EmptyStops } from './EmptyStops';
import { GroupHeader, LabeledRule } from './ListDividers';
import { StopRow } from './StopRow';

interface StopListViewProps extends PlannedTrip {
  tab: StopTab;
  dayEnds: readonly DayEnd[];
  header: ReactNode;
  /** The height of the list's part that is below the screen's safe area. */
  bottomInset: number;
}

/** An item instead of `ListFooterComponent`, whose height `scrollToIndex` omits from the maximum offset. */
const FOOTER_ITEM: ListItem = { type: 'footer', key: 'footer' };

const getItemKey = ({ key }: ListItem): string => key;
const getItemType = ({ type }: ListItem): string => type;

export function StopListView({ trip, rig, tab, dayEnds, header, bottomInset }: StopListViewProps): ReactElement {
  const { t } = useTranslation();
  const { category, stops, allStops, gaps, selectStop } = tab;
  const { routeId, distanceMi } = tab.listRoute;
  const { units } = rig;
  const tripId = trip.id;
  const [areBlockedStopsShown, setAreBlockedStopsShown] = useState(false);
  const [stopToRemove, setStopToRemove] = useState<ListedStop | null>(null);

  const items = useMemo(() => {
    const blockedStops = allStops.filter(({ fits }) => !fits);
    const rows = [
      ...buildRouteItems({ stops, gaps, dayEnds, distanceMi, units }),
      ...buildBlockedItems(blockedStops, areBlockedStopsShown),
    ];
    return rows.length === 0 ? rows : [...rows, FOOTER_ITEM];
  }, [stops, gaps, dayEnds, distanceMi, units, allStops, areBlockedStopsShown]);
  const groupIndices = useMemo(() => items.flatMap(({ type }, index) => (type === 'group' ? index : [])), [items]);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const scrollProps = useScrollSelection(listRef, items, tab);

  // The summary is the last row, so the rows that it expands to start below the screen.
  const scrollToBlockedStops = useEffectEvent(() =>
    listRef.current?.scrollToIndex({
      index: items.findIndex(({ type }) => type === 'blockedSummary'),
      viewOffset: -sizes.button,
      animated: true,
    }),
  );
  useEffect(() => {
    if (areBlockedStopsShown) {
      void scrollToBlockedStops();
    }
  }, [areBlockedStopsShown]);

  const openStop = useOpenStop(tripId, category);
  const selectAndOpenStop = useCallback(
    (stop: ListedStop) => {
      selectStop(stop);
      openStop(stop);
    },
    [openStop, selectStop],
  );

  const confirmRemoval = (): void => {
    if (stopToRemove?.waypoint) {
      void removeStop(tripId, stopToRemove, stopToRemove.waypoint.id);
    }
    setStopToRemove(null);
  };

  const footer = (
    <AppText
      variant="attribution"
      color="textMuted"
      align="center"
      style={{ padding: spacing.md, marginBottom: bottomInset }}
    >
      {t('places.credit')}
    </AppText>
  );

  const renderItem = ({ item }: { item: ListItem }): ReactElement => {
    switch (item.type) {
      case 'group':
        return <GroupHeader group={item} units={units} />;
      case 'stop':
        return (
          <StopRow
            tripId={tripId}
            routeId={routeId}
            stop={item.stop}
            category={category}
            rig={rig}
            isSelected={item.key === tab.selectedStop?.key}
            onOpen={selectAndOpenStop}
            onRemove={setStopToRemove}
          />
        );
      case 'gap': {
        const label = t('stops.gap.rule', { distance: formatDistance(item.gap.distanceMi, units) });
        return <LabeledRule label={label} icon="gas-station-off" color="warning" />;
      }
      case 'dayEnd': {
        const label = t('stops.dayEnd', { ...item.dayEnd, position: formatInlineRouteMile(item.routeMile, units) });
        return <LabeledRule label={label} icon="moon-waning-crescent" color="textSecondary" />;
      }
      case 'blockedSummary':
        return (
          <BlockedSummaryRow
            label={t('stops.blocked', { count: item.stopCount })}
            isExpanded={item.isExpanded}
            onPress={() => setAreBlockedStopsShown(!item.isExpanded)}
          />
        );
      case 'blockedStop': {
        const { message } = describePlaceFit(item.stop.place, item.stop, rig);
        return <BlockedPlaceRow place={item.stop.place} reason={message} onPress={() => openStop(item.stop)} />;
      }
      case 'footer':
        return footer;
    }
  };

  return (
    <>
      <FlashList
        ref={listRef}
        {...scrollProps}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        stickyHeaderIndices={groupIndices}
        ListHeaderComponent={
          <>
            {header}
            {stops.length === 0 && <EmptyStops tab={tab} units={units} />}
          </>
        }
        ListEmptyComponent={footer}
      />
      {stopToRemove && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('stops.row.removeTitle', { name: stopToRemove.place.name })}
          message={t('stops.row.removeMessage')}
          confirmLabel={t('stops.row.remove')}
          cancelLabel={t('stops.row.keep')}
          onConfirm={confirmRemoval}
          onCancel={() => setStopToRemove(null)}
        />
      )}
    </>
  );
}
