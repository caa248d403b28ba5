import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { UnitSystem } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { formatNumber } from '../../../shared/format/number';
import { colors, spacing, type ColorToken } from '../../../shared/theme';
import type { GroupItem } from '../utils/listItems';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

export function GroupHeader({ group, units }: { group: GroupItem; units: UnitSystem }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionHeader
      title={t(`stops.group.${units}`, { start: formatNumber(group.start), end: formatNumber(group.end) })}
      detail={t('stops.count', { count: group.stopCount })}
    />
  );
}

export function LabeledRule({
  label,
  icon,
  color,
}: {
  label: string;
  icon: IconName;
  color: ColorToken;
}): ReactElement {
  return (
    <View style={styles.rule}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="bodyStrong" color={color} style={styles.ruleLabel}>
        {label}
      </AppText>
      <View style={styles.ruleLine}>
        <Svg width="100%" height={2}>
          <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors[color]} strokeWidth={1.5} strokeDasharray="4 3" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: colors.surface,
  },
  rule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  ruleLabel: { flexShrink: 1 },
  ruleLine: { flex: 1, opacity: 0.6 },
});
