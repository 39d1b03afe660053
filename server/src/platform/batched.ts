// Gathers calls that come together into one piece of work, which starts after the last of them.
export function batched<Item, Result>(
  gather: () => Promise<unknown>,
  work: (items: Item[]) => Result | Promise<Result>,
) {
  let items: Item[] = [];
  let result: Promise<Result>;

  function start() {
    const batch = items;
    items = [];
    return work(batch);
  }
  return (item: Item) => {
    if (items.push(item) === 1) result = gather().then(start);
    return result;
  };
}
