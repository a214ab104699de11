import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclingList } from './RecyclingList';

const onCommitLayout = jest.fn();

function buildList(names: string[]) {
  return (
    <RecyclingList
      data={names}
      keyExtractor={name => name}
      renderItem={({ item }) => <Text>{item}</Text>}
      onCommitLayoutEffect={onCommitLayout}
    />
  );
}

/** Returns a function that delivers a layout event to the handler that the row has now. */
function queueLayoutEvent(name: string) {
  let cell = screen.getByText(name);
  while (!cell.props.onLayout) {
    cell = cell.parent!;
  }
  const { onLayout } = cell.props;
  return () => act(() => onLayout({ nativeEvent: { layout: { width: 400, height: 140 } } }));
}

beforeEach(() => {
  render(buildList(['Amber', 'Bock', 'Citra']));
  onCommitLayout.mockClear();
});

it('lays the rows out again when one changes height', () => {
  queueLayoutEvent('Citra')();

  expect(onCommitLayout).toHaveBeenCalledTimes(1);
});

it('ignores a layout event that arrives after its row was removed', () => {
  const deliverEvent = queueLayoutEvent('Citra');

  screen.rerender(buildList(['Amber']));

  expect(deliverEvent).not.toThrow();
});

it('handles a layout event that arrives after its row moved to a lower index', () => {
  const deliverEvent = queueLayoutEvent('Citra');
  screen.rerender(buildList(['Citra']));
  onCommitLayout.mockClear();

  deliverEvent();

  expect(onCommitLayout).toHaveBeenCalledTimes(1);
});
