import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';

export function NameDayBadge({ title }: { title: string }) {
  return <Badge title={title} leading={<Icon name="heart" size={12} color="rubricText" />} />;
}
