import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { InsetDivider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useListCannedResponsesQuery } from '../../../redux/api/generated/endpoints';
import { draftTextInserted } from '../../../redux/slices/drafts';
import { spacing } from '../../../theme/tokens';
import { fillCannedResponse } from '../../../utils/cannedResponses';
import { matchesQuery } from '../../../utils/text';

function SavedReplyList({ customerName, onSelect, onManage }) {
  const query = useListCannedResponsesQuery();
  const [searchText, setSearchText] = useState('');

  function renderRow({ item: { title, body } }) {
    const text = fillCannedResponse(body, customerName);
    return <ListRow title={title} subtitle={text} isFullWidth hasChevron={false} onPress={() => onSelect(text)} />;
  }

  return (
    <QueryContent query={query} subject="saved replies">
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={MessageSquareText}
            title="No saved replies yet"
            message="Write the answers you give most, then add them here in one tap."
            action={{ label: 'Add a saved reply', onPress: onManage }}
          />
        ) : (
          <>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder="Search saved replies"
              style={styles.search}
            />
            <BottomSheetFlatList
              data={items.filter(({ title, body }) => matchesQuery(`${title} ${body}`, searchText))}
              keyExtractor={(item) => item.id}
              renderItem={renderRow}
              ItemSeparatorComponent={InsetDivider}
              ListEmptyComponent={
                <EmptyState icon={SearchX} tone="neutral" title="No results" message="Try another word." />
              }
              ListFooterComponent={<Button variant="link" label="Manage saved replies" onPress={onManage} />}
              keyboardShouldPersistTaps="handled"
            />
          </>
        )
      }
    </QueryContent>
  );
}

/** Adds a saved reply to the composer, with the customer's name filled in. */
export function SavedReplySheet({ isVisible, onClose, conversation }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function insertText(text) {
    onClose();
    dispatch(draftTextInserted({ threadId: conversation.id, text }));
  }

  function openSettings() {
    onClose();
    navigation.navigate('CannedResponses');
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Saved replies" isTall>
      <SavedReplyList customerName={conversation.customerName} onSelect={insertText} onManage={openSettings} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
});
