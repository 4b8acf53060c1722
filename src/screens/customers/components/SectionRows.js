import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { getErrorMessage } from '../../../utils/errorMessages';

/** The card of one section, whose `query` loads and fails independently of the rest of the screen. */
export function SectionRows({ query, emptyMessage, renderRow }) {
  const items = query.currentData?.items;
  if (items?.length > 0) {
    return <Card>{items.map(renderRow)}</Card>;
  }
  if (items) {
    return (
      <Card isPadded>
        <Text color="textSecondary">{emptyMessage}</Text>
      </Card>
    );
  }
  return query.error && !query.isFetching ? (
    <Banner message={getErrorMessage(query.error)} action={{ label: 'Retry', onPress: () => query.refetch() }} />
  ) : (
    <Skeleton>
      <SkeletonBlock height={60} radius={18} />
    </Skeleton>
  );
}
