import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/Skeleton';
import { flattenPages } from '../../../redux/api/pagedQuery';
import { useTemplatesInfiniteQuery } from '../../../redux/api/templatesApi';
import { hues } from '../../../theme/tokens';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatComponent, formatIdentifier, TEMPLATE_ERROR_MESSAGES } from '../templateText';

const UNSUPPORTED_MESSAGES = {
  mediaHeader: "Foyer can't send a template with a photo, video or file. Make a text-only copy in WhatsApp Manager.",
  oneTimeCode: "Foyer can't send one-time codes.",
  other: 'Foyer can send only text with reply, call and link buttons. Make a simpler copy in WhatsApp Manager.',
};

function getRowProps(template, onSelect) {
  return template.isSupported
    ? { icon: FileText, subtitle: formatComponent(template, 'body'), onPress: () => onSelect(template) }
    : {
        icon: Ban,
        hue: hues.amber,
        subtitle: UNSUPPORTED_MESSAGES[template.unsupportedFeature ?? 'other'],
        subtitleLineCount: 4,
      };
}

function getTitle(template, templates) {
  const hasTranslations = templates.some(({ id, name }) => name === template.name && id !== template.id);
  return formatIdentifier(template.name) + (hasTranslations ? ` (${template.language})` : '');
}

export function TemplateList({ connectionId, onSelect }) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useTemplatesInfiniteQuery(connectionId);
  const templates = flattenPages(currentData);
  return (
    <>
      {error && !isFetching && (
        <Banner
          message={getErrorMessage(error, TEMPLATE_ERROR_MESSAGES)}
          action={{ label: 'Retry', onPress: () => refetch() }}
        />
      )}
      {!templates && isFetching && <ListSkeleton rowCount={3} />}
      {templates?.length === 0 && (
        <EmptyState
          icon={FileText}
          title="No approved templates"
          message="Write one in Meta's WhatsApp Manager. It appears here once WhatsApp approves it."
          action={{ label: 'Check again', variant: 'secondary', isBusy: isFetching, onPress: () => refetch() }}
        />
      )}
      {templates?.length > 0 && (
        <Card>
          {templates.map((template) => (
            <ListRow key={template.id} title={getTitle(template, templates)} {...getRowProps(template, onSelect)} />
          ))}
        </Card>
      )}
      {hasNextPage && <Button variant="link" label="Load more" isBusy={isFetching} onPress={() => fetchNextPage()} />}
    </>
  );
}
