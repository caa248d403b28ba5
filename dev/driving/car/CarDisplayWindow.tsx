import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../src/shared/components/IconButton';
import { Pill } from '../../../src/shared/components/Pill';
import { PaletteContext, palettes, radii, sizes, spacing } from '../../../src/shared/theme';
import { disconnectCar, usePreviewCar } from '../previewCarDisplay';
import { CarGuidancePanels } from './CarGuidancePanels';
import { CarOverlayPanel } from './CarOverlayPanel';

const DISPLAY_SIZE = { width: 800, height: 480 };
const COLUMN_WIDTH = 340;
/** The phone and the preview's controls, at the left of the window. */
const RESERVED_WIDTH = 700;
const MIN_SCALE = 0.6;

// The body is the phone, so the display is its sibling.
const container = document.documentElement.appendChild(document.createElement('div'));

/** A landscape stand-in for a head unit. A real one draws the same view with its own templates. */
export function CarDisplayWindow(): ReactElement | null {
  const { app, view } = usePreviewCar();
  const { width } = useWindowDimensions();
  if (app === null || view === null) {
    return null;
  }
  const { theme, guidance, overlay, actions, mapButtons } = view;
  const scale = Math.max(MIN_SCALE, Math.min(1, (width - RESERVED_WIDTH) / DISPLAY_SIZE.width));
  const left = overlay || guidance ? COLUMN_WIDTH + spacing.md : 0;
  return createPortal(
    <section
      aria-label="Car display"
      style={{ position: 'fixed', right: 8, bottom: 8, scale, transformOrigin: '100% 100%' }}
    >
      <style>{'html > body { margin-left: 0 }'}</style>
      <p style={{ display: 'flex', justifyContent: 'flex-end', gap: spacing.sm }}>
        <button onClick={() => app.onSystemThemeChange('day')}>Car in day mode</button>
        <button onClick={() => app.onSystemThemeChange('night')}>Car in night mode</button>
        <button onClick={disconnectCar}>Disconnect</button>
      </p>
      <PaletteContext value={palettes[theme]}>
        <View style={styles.display}>
          <app.Map insets={{ top: 0, right: 0, bottom: 0, left }} />
          <View style={styles.column}>
            {overlay ? <CarOverlayPanel overlay={overlay} /> : guidance && <CarGuidancePanels {...guidance} />}
          </View>
          {overlay === null && (
            <View style={styles.controls}>
              <View style={styles.actions}>
                {actions.map(({ label, onPress }) => (
                  <Pill key={label} label={label} onPress={onPress} />
                ))}
              </View>
              {mapButtons.map(({ icon, label, onPress }) => (
                <IconButton
                  key={label}
                  icon={icon}
                  accessibilityLabel={label}
                  fill="overlay"
                  size={sizes.field}
                  onPress={onPress}
                />
              ))}
            </View>
          )}
        </View>
      </PaletteContext>
    </section>,
    container,
  );
}

const styles = StyleSheet.create({
  display: {
    ...DISPLAY_SIZE,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  column: { width: COLUMN_WIDTH, justifyContent: 'space-between' },
  controls: { alignItems: 'flex-end', gap: spacing.sm, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm, marginBottom: 'auto' },
});
