import type { TipSiteEdit } from '@treejobs/domain/tip-sites/contract';
import { SITE_FACTS } from '@treejobs/domain/tip-sites/kinds';
import { useLocalSearchParams } from 'expo-router';
import { usePagedQuery } from '@/platform/api';
import { Card, Column } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { RelativeTime } from '@/ui/relative-time';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

function describeEdit({ kind, source, editorName }: TipSiteEdit): string {
  if (source === 'import') return `${kind === 'added' ? 'Added' : 'Updated'} from the Tree Jobs list`;
  return `${kind === 'added' ? 'Added' : 'Corrected'} by ${editorName ?? 'a member'}`;
}

function Edit({ edit }: { edit: TipSiteEdit }) {
  return (
    <Card style={{ width: '100%', maxWidth: 688, alignSelf: 'center' }}>
      <Column>
        <Text variant="heading" level={2}>
          {describeEdit(edit)}
        </Text>
        <RelativeTime at={edit.createdAt} />
      </Column>
      {edit.changes.map(({ field, from, to }) => (
        <Column key={field}>
          <Text variant="label">{SITE_FACTS[field]}</Text>
          <Text selectable>{to || 'Removed'}</Text>
          {from !== '' && <Text selectable variant="detail">{`Was: ${from}`}</Text>}
        </Column>
      ))}
    </Card>
  );
}

export function SiteHistoryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePagedQuery('GET /tip-sites/{id}/edits', { params: { id } });
  return (
    <Screen title="History of changes" parent={`/tip-sites/${id}`}>
      <PagedList
        query={query}
        empty={<Text>Nothing has changed.</Text>}
        renderItem={(edit) => <Edit edit={edit} />}
      />
    </Screen>
  );
}
