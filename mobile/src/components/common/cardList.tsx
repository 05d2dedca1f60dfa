// What a FlashList of cards needs to look like the rest of a Page.
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingTop: space.tight, paddingBottom: space.gutter },
  gap: { height: 10 },
});

export const CARD_LIST = {
  contentContainerStyle: styles.list,
  ItemSeparatorComponent: () => <View style={styles.gap} />,
  keyExtractor: (item: { id: string }) => item.id,
  maintainVisibleContentPosition: { disabled: true },
};
