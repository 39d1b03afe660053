// A person's own paragraph, whose web addresses can be tapped.
import { splitAtLinks } from '@nearby/core';
import { Text } from './Text';
import { WebLink } from './WebLink';

export function Prose({ children }: { children: string }) {
  return (
    <Text prose selectable variant="caption">
      {splitAtLinks(children).map(({ text, url }, index) =>
        url ? <WebLink key={index} url={url} text={text} /> : text,
      )}
    </Text>
  );
}
