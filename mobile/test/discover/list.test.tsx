// The list under Discover, My activities and the inbox.
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '@/components/List';

jest.mock('@react-navigation/native', () => ({ useScrollToTop: () => {} }));

const TALLER = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 321 } } };
const laidOut = jest.fn();

const listOf = (titles) => (
  <List
    data={titles}
    keyExtractor={(title) => title}
    renderItem={({ item }) => <Text>{item}</Text>}
    refreshing={false}
    onRefresh={() => {}}
    onCommitLayoutEffect={laidOut}
  />
);

function sizeListenerOf(title) {
  let cell = screen.getByText(title);
  while (!cell.props.onLayout) cell = cell.parent;
  return cell.props.onLayout;
}

test.each([[['Hike']], [[]], [undefined]])(
  'the size of a row that arrives after the list shrank to %j is ignored',
  (remaining) => {
    render(listOf(['Hike', 'Chess']));
    const reportSize = sizeListenerOf('Chess');
    screen.rerender(listOf(remaining));

    expect(() => reportSize(TALLER)).not.toThrow();
  },
);

test('a row that changes its size lays the list out again', () => {
  render(listOf(['Hike', 'Chess']));
  laidOut.mockClear();

  act(() => sizeListenerOf('Chess')(TALLER));

  expect(laidOut).toHaveBeenCalled();
});
