import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { formatInches, formatLength } from '../../../shared/format/dimensions';
import { colors, radii, spacing } from '../../../shared/theme';
import type { MeasurementName } from '../utils/measurements';
import { rigSchema, type RigFormInput } from '../utils/rigSchema';
import { RigFrontView, RigSideView } from './RigShapes';

const VIEW_BOX = { width: 358, height: 150 };
const LABEL_BOX = { width: 80, height: 26 };

/** `x` and `y` are the center of the label. */
const DIMENSION_LINES = [
  { name: 'heightIn', path: 'M33 18h10M38 18v88M33 106h10', x: 38, y: 62 },
  { name: 'lengthFt', path: 'M74 121v10M74 126h200M274 121v10', x: 174, y: 126 },
  { name: 'widthIn', path: 'M290 111v8M290 115h50M340 111v8', x: 315, y: 131 },
] as const;

interface RigDrawingProps {
  values: RigFormInput;
  focusedName: MeasurementName | null;
}

/** Repeats the form's values, so it is hidden from screen readers. */
export function RigDrawing({ values, focusedName }: RigDrawingProps): ReactElement {
  const { t } = useTranslation();

  const formatDimension = (name: MeasurementName): string => {
    const value = rigSchema.shape[name].safeParse(values[name]).data;
    if (value === undefined) {
      return t(`rig.labels.${name}`);
    }
    return name === 'lengthFt' ? formatLength(value, values.units) : formatInches(value, values.units, 'compact');
  };

  return (
    <Card aria-hidden style={styles.card}>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
          <G transform="translate(74 18)">
            <RigSideView isTowing={values.isTowing} />
          </G>
          <G transform="translate(290 18)">
            <RigFrontView />
          </G>
          {DIMENSION_LINES.map(({ name, path }) => (
            <Path
              key={name}
              d={path}
              stroke={name === focusedName ? colors.accent : colors.outline}
              strokeWidth={1.5}
              strokeLinecap="round"
            />
          ))}
        </Svg>
        {DIMENSION_LINES.map(({ name, x, y }) => (
          <View
            key={name}
            style={[
              styles.labelBox,
              { left: `${(x / VIEW_BOX.width) * 100}%`, top: `${(y / VIEW_BOX.height) * 100}%` },
            ]}
          >
            <View style={[styles.label, name === focusedName && styles.focusedLabel]}>
              <AppText variant="bodyStrong" color={name === focusedName ? 'onAccent' : 'text'} allowFontScaling={false}>
                {formatDimension(name)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 0 },
  canvas: { width: '100%', maxWidth: 420, aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
  labelBox: {
    ...LABEL_BOX,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -LABEL_BOX.width / 2,
    marginTop: -LABEL_BOX.height / 2,
  },
  label: { paddingHorizontal: spacing.xs + 2, backgroundColor: colors.surface, borderRadius: radii.badge },
  focusedLabel: { backgroundColor: colors.accent },
});
