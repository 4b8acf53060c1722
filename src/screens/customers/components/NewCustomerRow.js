import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';

export function NewCustomerRow(props) {
  return <ListRow title="New customer" leading={<IconTile icon={UserRoundPlus} size={44} />} isFullWidth {...props} />;
}
