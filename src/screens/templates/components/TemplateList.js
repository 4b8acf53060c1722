import FileText from 'lucide-react-native/icons/file-text';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/Skeleton';
import { flattenPages } from '../../../redux/api/pagedQuery';
import { useTemplatesInfiniteQuery } from '../../../redux/api/templatesApi';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatIdentifier, formatTemplateBody, TEMPLATE_ERROR_MESSAGES } from '../templateText';

const UNSUPPORTED_MESSAGE = "Needs a picture, file or button value, so it can't be sent from Foyer.";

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
            <ListRow
              key={template.id}
              icon={FileText}
              title={getTitle(template, templates)}
              subtitle={template.isSupported ? formatTemplateBody(template) : UNSUPPORTED_MESSAGE}
              onPress={template.isSupported ? () => onSelect(template) : undefined}
            />
          ))}
        </Card>
      )}
      {hasNextPage && <Button variant="link" label="Load more" isBusy={isFetching} onPress={() => fetchNextPage()} />}
    </>
  );
}
