import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { OptionSheet } from '../../../components/OptionSheet';
import { Touchable } from '../../../components/Touchable';
import { useCurrentMember, useMember, useMembers } from '../../../hooks/useWorkspace';
import { createStyles, useTheme } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useConversationActions } from '../../inbox/hooks/useConversationActions';

const UNASSIGNED = 'unassigned';
const MAX_UNSEARCHED_MEMBER_COUNT = 8;

export function AssigneePicker({ conversation }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const members = useMembers();
  const currentMember = useCurrentMember();
  const assignee = useMember(conversation.assigneeId);
  const { assign } = useConversationActions();
  const [isVisible, setIsVisible] = useState(false);

  const createOption = ({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} size={36} /> });
  const options = [
    { ...createOption(currentMember), description: 'You' },
    ...members.filter(({ id }) => id !== currentMember.id).map(createOption),
    { value: UNASSIGNED, label: 'Unassigned', leading: <Avatar name="" size={36} /> },
  ];

  return (
    <>
      <Touchable
        aria-label={assignee ? `Assigned to ${assignee.name}` : 'Assign'}
        onPress={() => setIsVisible(true)}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Avatar name={assignee?.name ?? ''} size={26} />
          <ChevronDown size={15} color={colors.textSecondary} />
        </View>
      </Touchable>
      <OptionSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title="Assign to"
        options={options}
        selectedValue={conversation.assigneeId ?? UNASSIGNED}
        onSelect={(value) => assign(conversation, value === UNASSIGNED ? null : value)}
        searchPlaceholder={members.length > MAX_UNSEARCHED_MEMBER_COUNT ? 'Search the team' : undefined}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 3,
    padding: 3,
    paddingRight: 7,
  },
}));
