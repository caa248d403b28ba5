import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FloatingPanel } from '../../../src/features/navigation/components/MapPanels';
import { AppPressable } from '../../../src/shared/components/AppPressable';
import { AppText } from '../../../src/shared/components/AppText';
import { Button } from '../../../src/shared/components/Button';
import { IconButton } from '../../../src/shared/components/IconButton';
import type { CarAction, CarOverlay } from '../../../src/shared/services/car';
import { radii, sizes, spacing, usePalette } from '../../../src/shared/theme';
import { CarLegSummary } from './CarGuidancePanels';

function DetailText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="name" color="textSecondary">
      {text}
    </AppText>
  );
}

function OverlayBody({ overlay }: { overlay: CarOverlay }): ReactElement | ReactElement[] {
  const palette = usePalette();
  if (overlay.kind !== 'list') {
    return <DetailText text={overlay.detail} />;
  }
  if (overlay.rows.length === 0) {
    return <DetailText text={overlay.emptyMessage} />;
  }
  return overlay.rows.map(({ id, label, detail, onPress }) => (
    <AppPressable key={id} onPress={onPress} style={[styles.row, { backgroundColor: palette.surface }]}>
      <AppText variant="title" numberOfLines={2}>
        {label}
      </AppText>
      <DetailText text={detail} />
    </AppPressable>
  ));
}

function listButtons(overlay: CarOverlay): CarAction[] {
  if (overlay.kind === 'list') {
    return [];
  }
  return overlay.kind === 'preview' ? [overlay.start] : overlay.actions;
}

export function CarOverlayPanel({ overlay }: { overlay: CarOverlay }): ReactElement {
  return (
    <FloatingPanel style={styles.panel}>
      <View style={styles.header}>
        <IconButton icon="arrow-left" accessibilityLabel="Back" fill="surface" onPress={overlay.onDismiss} />
        <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
          {overlay.title}
        </AppText>
      </View>
      <ScrollView contentContainerStyle={styles.body}>
        <OverlayBody overlay={overlay} />
      </ScrollView>
      {overlay.kind === 'preview' && (
        <View>
          <CarLegSummary leg={overlay.leg} />
        </View>
      )}
      {listButtons(overlay).map(({ label, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'filled' : 'outlined'}
          label={label}
          onPress={onPress}
          style={styles.button}
        />
      ))}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '100%', gap: 12, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  body: { gap: spacing.sm },
  row: { padding: 12, borderRadius: radii.control },
  button: { minHeight: sizes.field },
});
