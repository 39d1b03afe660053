// An instant, in the moderator's own zone and style.

const FORMAT = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const Time = ({ at }: { at: string }) => (
  <time dateTime={at}>{FORMAT.format(new Date(at))}</time>
);
