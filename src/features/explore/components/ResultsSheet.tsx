import { BottomSheetHandle, type BottomSheetHandleProps } from '@gorhom/bottom-sheet';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import { OfflineStrip } from '../../../shared/components/OfflineStrip';
import { MapSheet } from '../../../shared/map/MapSheet';
import { spacing } from '../../../shared/theme';

export const HALF_SNAP_INDEX = 1;
export const FULL_SNAP_INDEX = 2;

interface ResultsSheetProps {
  title: string;
  caption: string | undefined;
  snapPoints: number[];
  snapIndex: number;
  onSnapIndexChange: (snapIndex: number) => void;
  children: ReactNode;
}

/** The header drags the sheet, so that the list scrolls at every height. */
export function ResultsSheet({
  title,
  caption,
  snapPoints,
  snapIndex,
  onSnapIndexChange,
  children,
}: ResultsSheetProps): ReactElement {
  const { t } = useTranslation();
  const isFull = snapIndex === FULL_SNAP_INDEX;

  const renderHandle = useCallback(
    (handleProps: BottomSheetHandleProps) => (
      <BottomSheetHandle
        {...handleProps}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        accessibilityHint={null}
      >
        <View style={styles.header}>
          <View style={styles.text}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            {caption !== undefined && <AppText color="textSecondary">{caption}</AppText>}
          </View>
          <IconButton
            icon={isFull ? 'chevron-down' : 'chevron-up'}
            color="textSecondary"
            accessibilityLabel={t(isFull ? 'explore.showMap' : 'explore.showList')}
            onPress={() => onSnapIndexChange(isFull ? HALF_SNAP_INDEX : FULL_SNAP_INDEX)}
          />
        </View>
      </BottomSheetHandle>
    ),
    [title, caption, isFull, onSnapIndexChange, t],
  );

  return (
    <MapSheet
      index={snapIndex}
      snapPoints={snapPoints}
      enableContentPanningGesture={false}
      handleComponent={renderHandle}
      onChange={onSnapIndexChange}
    >
      <OfflineStrip />
      {children}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm, paddingLeft: spacing.sm },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
});
