// A button. A double click counts once: its second half could land on the report that moved up.
import type { ComponentProps } from 'react';

interface Props extends ComponentProps<'button'> {
  look?: 'primary' | 'tinted' | 'danger' | 'plain' | 'glass';
}

export function Button({ look = 'tinted', onClick, ...rest }: Props) {
  return (
    <button
      type="button"
      className={`button ${look}`}
      onClick={(event) => event.detail <= 1 && onClick?.(event)}
      {...rest}
    />
  );
}
