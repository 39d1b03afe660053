// A sheet for choosing from a long list by typing part of a name.
import { foldForSearch } from '@nearby/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  /** Further words that find it. */
  keywords?: string;
  leading?: ReactNode;
}

interface Props<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
  searchLabel: string;
  choices: readonly Choice<Value>[];
  selected: readonly Value[];
  onPick: (value: Value) => void;
}

/** Drawing hundreds of rows would delay the opening, and most people type anyway. */
const FIRST_ROWS = 30;

function search<Value>(choices: readonly Choice<Value>[], query: string) {
  const wanted = foldForSearch(query);
  if (!wanted) return choices;
  const found = choices.filter(({ title, subtitle = '', keywords = '' }) =>
    ` ${foldForSearch(`${title} ${subtitle} ${keywords}`)}`.includes(` ${wanted}`),
  );
  const leads = ({ title }: Choice<Value>) => Number(foldForSearch(title).startsWith(wanted));
  return found.sort((a, b) => leads(b) - leads(a));
}

export function SearchSheet<Value extends string>(props: Props<Value>) {
  const { open, onClose, title, searchLabel, choices, selected, onPick } = props;
  const [query, setQuery] = useState('');
  const [showAll, setShowAll] = useState(false);
  const found = search(choices, query);
  const shown = showAll ? found : found.slice(0, FIRST_ROWS);

  function close() {
    setQuery('');
    setShowAll(false);
    onClose();
  }

  return (
    <Sheet
      tall
      open={open}
      onClose={close}
      title={title}
      pinned={
        <TextField
          label={searchLabel}
          hideLabel
          icon="search"
          placeholder={searchLabel}
          autoCorrect={false}
          // No `value`: it would cross the sheet's portal a render late, and undo the keystroke.
          onChangeText={setQuery}
        />
      }
    >
      <View role="radiogroup" aria-label={title}>
        {shown.map(({ value, keywords, ...row }) => (
          <Row
            key={value}
            {...row}
            haptic
            role="radio"
            aria-checked={selected.includes(value)}
            trailing={selected.includes(value) && <Icon name="checkmark-circle" color="success" />}
            onPress={() => {
              onPick(value);
              close();
            }}
            style={{ minHeight: sizes.control }}
          />
        ))}
      </View>
      {shown.length < found.length && (
        <Button label="Show all" variant="tinted" onPress={() => setShowAll(true)} />
      )}
      {found.length === 0 && (
        <Text color="muted" center>
          Nothing matches. Check the spelling, or type fewer letters.
        </Text>
      )}
    </Sheet>
  );
}
