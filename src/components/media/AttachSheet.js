import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useListFileRulesQuery } from '../../redux/api/generated/endpoints';
import { hues, spacing } from '../../theme/tokens';
import { formatFileSize } from '../../utils/files';
import { ActionList } from '../ActionSheet';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { checkFiles, COUNT_LIMIT_MESSAGE, MAX_FILE_BYTES, MAX_FILE_COUNT } from './fileChecks';
import { useFilePicker } from './useFilePicker';

const RULES_MAX_AGE_SECONDS = 24 * 60 * 60;
const SOURCES = [
  { title: 'Photos and videos', icon: Images, hue: hues.cyan, source: 'library', mediaType: 'mixed' },
  { title: 'Take a photo', icon: Camera, hue: hues.pink, source: 'camera', mediaType: 'photo' },
  { title: 'Record a video', icon: Video, hue: hues.violet, source: 'camera', mediaType: 'video' },
  { title: 'Files', icon: Paperclip, hue: hues.blue, source: 'documents' },
];

function AttachOptions({ currentCount, platformRules, onPick, onClose }) {
  const { pickFiles, notice, setNotice } = useFilePicker();
  const [isPicking, setIsPicking] = useState(false);
  const remainingCount = MAX_FILE_COUNT - currentCount;

  async function attachFiles({ source, mediaType }) {
    if (remainingCount <= 0) {
      setNotice({ message: COUNT_LIMIT_MESSAGE });
      return;
    }
    setIsPicking(true);
    const files = await pickFiles({ source, mediaType, maxCount: remainingCount });
    setIsPicking(false);
    const { acceptedFiles, problems } = checkFiles(files, { currentCount, platformRules });
    if (acceptedFiles.length > 0) {
      onPick(acceptedFiles);
    }
    if (problems.length > 0) {
      setNotice({ message: problems.join('\n') });
    } else if (acceptedFiles.length > 0) {
      onClose();
    }
  }

  return (
    <>
      <Banner {...notice} />
      <Card>
        {SOURCES.map(({ title, icon, hue, ...options }) => (
          <ListRow
            key={title}
            title={title}
            icon={icon}
            hue={hue}
            hasChevron={false}
            disabled={isPicking}
            onPress={() => attachFiles(options)}
          />
        ))}
      </Card>
      <Text variant="footnote" color="textSecondary" style={styles.limits}>
        {`${currentCount} of ${MAX_FILE_COUNT} attached · ${formatFileSize(MAX_FILE_BYTES)} each at most`}
      </Text>
    </>
  );
}

/**
 * Picks files for a message on `platform` (none for a team channel), and passes those within the limits to `onPick`.
 * It stays open to explain a refusal. If the rules were never fetched, only the server applies the platform's limits.
 * `extraActions` are ActionSheet entries.
 */
export function AttachSheet({ isVisible, onClose, platform, currentCount, onPick, extraActions = [] }) {
  const { data } = useListFileRulesQuery(undefined, {
    skip: !platform,
    refetchOnMountOrArgChange: RULES_MAX_AGE_SECONDS,
  });
  const platformRules = data?.items.find((item) => item.platform === platform);
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Add to message">
      <AttachOptions currentCount={currentCount} platformRules={platformRules} onPick={onPick} onClose={onClose} />
      {extraActions.some(Boolean) && <ActionList actions={extraActions} onClose={onClose} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ limits: { marginTop: -spacing.sm } });
