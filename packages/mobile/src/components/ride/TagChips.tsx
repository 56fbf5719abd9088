// The tags of a rating as outlined chips, any number of which can be on.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Rating } from '../../services/types';
import { createStylesHook, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** In pairs, so that a narrow screen shows two and two, not three and one. */
const TAG_PAIRS: Rating['tags'][] = [
  ['punctual', 'clean'],
  ['driver', 'route'],
];

type TagChipsProps = {
  selectedTags: Rating['tags'];
  onChange: (tags: Rating['tags']) => void;
};

export function TagChips({ selectedTags, onChange }: TagChipsProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderChip(tag: Rating['tags'][number]) {
    const isSelected = selectedTags.includes(tag);
    const otherTags = selectedTags.filter(selected => selected !== tag);
    return (
      <Touchable
        key={tag}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? otherTags : [...otherTags, tag])}
        style={styles.chip}
      >
        {isSelected && <View style={styles.selection} />}
        <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
          {t(`rating.tags.${tag}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.chips}>
      {TAG_PAIRS.map(pair => (
        <View key={pair.join()} style={[styles.chips, styles.pair]}>
          {pair.map(renderChip)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  pair: { flexGrow: 1, maxWidth: '100%' },
  chip: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  // The thicker outline tells the state without relying on colour.
  selection: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.round,
    backgroundColor: colors.accentBackground,
  },
}));
