// One answer on the preview. It leads back to its step, and in an edit shows what it replaces.
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, Tag, Text, Touchable } from '@/components';
import { sizes, space } from '@/theme';
import type { Summary } from './summaries';

interface Props {
  summary: Summary;
  /** The saved answer, when this one differs from it. */
  before?: Summary;
  problem?: string;
  /** Left out when the answer can no longer change. */
  onPress?: () => void;
}

export function SummaryRow({
  summary: { label, icon, answer, detail },
  before,
  problem,
  onPress,
}: Props) {
  const replaced = [
    before?.answer !== answer && before?.answer,
    before?.detail !== detail && before?.detail,
  ].filter(Boolean);
  const was = replaced.length > 0 && `Was: ${replaced.join(' · ')}`;
  const spoken = [answer, problem ?? detail, before && 'changed', was].filter(Boolean).join(', ');

  return (
    <Touchable
      aria-label={`${label}: ${spoken}`}
      disabled={!onPress}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile name={icon} color={problem ? 'danger' : 'brand'} />
      <View style={styles.texts}>
        <Text variant="strong">{answer}</Text>
        {Boolean(problem ?? detail) && (
          <Text
            variant="caption"
            color={problem ? 'danger' : 'muted'}
            numberOfLines={problem ? undefined : 2}
          >
            {problem ?? detail}
          </Text>
        )}
        {was && (
          <Text variant="caption" color="warning" numberOfLines={2}>
            {was}
          </Text>
        )}
      </View>
      {before ? (
        <Tag label="Changed" tone="warning" />
      ) : (
        onPress && <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
