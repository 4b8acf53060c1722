import { useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';

/** A CellRendererComponent. FlashList 2.0.2 throws if a cell reports its layout after the list has become shorter. */
export function ListCell({ index, onLayout, ...props }) {
  const list = useFlashListContext();
  return <View {...props} onLayout={(event) => list.getRef()?.getLayout(index) && onLayout(event)} />;
}
