import type { TipSite } from '@treejobs/domain/tip-sites/contract';
import { TIP_MATERIALS } from '@treejobs/domain/tip-sites/materials';
import { describePlace } from '@/features/jobs/wording';
import { useLinkedPlace } from '@/features/nearby/linked-place';
import { IconTile } from '@/ui/icon-tile';
import { Column, Row, useCardStyle } from '@/ui/layout';
import type { SelectableProps } from '@/ui/split-view';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { StatusTags } from './status-tags';

export function SiteCard({ site, isSelected, onPress }: SelectableProps & { site: TipSite }) {
  const terms = [site.fee, site.notes.replaceAll('\n', ' ')].filter(Boolean).join(' · ');
  return (
    <Tappable
      href={`/tip-sites/${site.id}${useLinkedPlace()?.queryString ?? ''}`}
      onPress={onPress}
      aria-current={isSelected}
      style={[useCardStyle(isSelected), { gap: space.sm }]}
    >
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <IconTile icon="tip" size={44} />
        <Column grow>
          <Text variant="heading" numberOfLines={2}>
            {site.name}
          </Text>
          <Text variant="detail">{describePlace(site)}</Text>
        </Column>
      </Row>
      <Column>
        <Text variant="label" numberOfLines={3}>
          {site.accepts.map((id) => TIP_MATERIALS[id]).join(' · ')}
        </Text>
        {terms !== '' && (
          <Text variant="detail" numberOfLines={2}>
            {terms}
          </Text>
        )}
      </Column>
      <StatusTags site={site} />
    </Tappable>
  );
}
