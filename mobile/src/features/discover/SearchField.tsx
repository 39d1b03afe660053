// The field for words, drawn for the brand gradient.
import { LIMITS } from '@nearby/core';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Icon, IconButton } from '@/components';
import { rememberWords, typeWords, useChoices } from '@/store/searchChoices';
import { makeStyles, radii, sizes, space, typography, useTheme } from '@/theme';

export function SearchField({ onFocus }: { onFocus: () => void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const typed = useChoices((choices) => choices.typed);
  const [focused, setFocused] = useState(false);

  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search" size={18} color="muted" style={styles.icon} />
      <TextInput
        role="searchbox"
        aria-label="Search activities"
        placeholder="Padel, yoga…"
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.ink}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchWords.max}
        maxFontSizeMultiplier={1.4}
        value={typed}
        onChangeText={typeWords}
        onFocus={() => {
          setFocused(true);
          onFocus();
        }}
        onBlur={() => {
          setFocused(false);
          rememberWords();
        }}
        style={styles.input}
      />
      {typed !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => {
            rememberWords();
            typeWords('');
          }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    flexGrow: 100,
    flexBasis: 120,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  focused: { boxShadow: `0 0 0 2px ${colors.ink}` },
  icon: { position: 'absolute', start: space.lg, pointerEvents: 'none' },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingStart: 36,
    paddingVertical: 0,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
