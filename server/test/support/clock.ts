// A clock that stands still until a test moves it.
export function fakeClock(start = '2027-01-06T12:00:00.000Z') {
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    set: (instant: Date | string | number) => void (time = new Date(instant).getTime()),
    advance: (ms: number) => void (time += ms),
    /** The instant this far from now, as the API writes it. */
    in: (ms: number) => new Date(time + ms).toISOString(),
  };
}
