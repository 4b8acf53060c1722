import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 60 } } };

const createList = (rows) => <FlashList CellRendererComponent={ListCell} data={rows} renderItem={() => <View />} />;

test('ignores the layout that a removed row reports late', () => {
  render(createList(['first', 'second']));
  const removedCell = screen.UNSAFE_getAllByType(ListCell).find(({ props }) => props.index === 1);
  const reportLayout = removedCell.children[0].props.onLayout;

  screen.rerender(createList(['first']));

  expect(() => reportLayout(LAYOUT_EVENT)).not.toThrow();
});

test('passes on the layout of a row that is in the list', () => {
  const onLayout = jest.fn();
  const Cell = (props) => <ListCell {...props} onLayout={onLayout} />;
  render(<FlashList CellRendererComponent={Cell} data={['first']} renderItem={() => <View />} />);

  screen.UNSAFE_getByType(ListCell).children[0].props.onLayout(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});
