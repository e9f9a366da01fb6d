import type { TipSite } from '@treejobs/domain/tip-sites/contract';
import { TIP_MATERIALS } from '@treejobs/domain/tip-sites/materials';
import { describePlace } from '@/features/jobs/wording';
import { useLinkedPlace } from '@/features/nearby/linked-place';
import { Icon } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { Column, Row, useCardStyle } from '@/ui/layout';
import { Fact } from '@/ui/section';
import type { SelectableProps } from '@/ui/split-view';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { StatusTags } from './status-tags';

const MATERIALS_SHOWN = 4;

function describeMaterials({ accepts }: TipSite): string {
  const shown = accepts
    .slice(0, MATERIALS_SHOWN)
    .map((id) => TIP_MATERIALS[id])
    .join(', ');
  return accepts.length > MATERIALS_SHOWN ? `${shown} and ${accepts.length - MATERIALS_SHOWN} more` : shown;
}

export function SiteCard({ site, isSelected, onPress }: SelectableProps & { site: TipSite }) {
  const [openingLine] = site.notes.split('\n');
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
          <Text variant="detail">{[describePlace(site), site.fee].filter(Boolean).join(' · ')}</Text>
        </Column>
      </Row>
      <Column gap="xs">
        <Fact icon="leaf">{describeMaterials(site)}</Fact>
        {!!openingLine && (
          <Row style={{ gap: 6 }}>
            <Icon name="clock" size={16} colour="inkSoft" />
            <Text variant="detail" numberOfLines={1}>
              {openingLine}
            </Text>
          </Row>
        )}
      </Column>
      <StatusTags site={site} />
    </Tappable>
  );
}
