import type { Quote, Thread, Topic } from '@treejobs/domain/messages/contract';
import { StyleSheet } from 'react-native';
import { useMe } from '@/features/accounts/me';
import { Photo } from '@/features/media/photo';
import { IconTile } from '@/ui/icon-tile';
import { Column, Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { radius, space, useColours } from '@/ui/theme';
import { nameIn } from './entries';

const PICTURE = 44;

/** The message that is being answered. */
export function ReplyQuote({ quote, other }: { quote: Quote } & Pick<Thread, 'other'>) {
  const { ground, brand } = useColours();
  const isMine = quote.senderId === useMe().id;
  return (
    <Column style={[styles.quote, styles.barred, { backgroundColor: ground, borderColor: brand }]}>
      <Text variant="label" colour="brand" numberOfLines={1}>
        {isMine ? 'You' : nameIn(other, quote.senderId, quote.senderName)}
      </Text>
      <Text variant="detail" numberOfLines={2}>
        {quote.text}
      </Text>
    </Column>
  );
}

export function TopicCard({ topic: { kind, id, title, detail, photoUrl } }: { topic: Topic }) {
  const backgroundColor = useColours().ground;
  return (
    <Tappable
      href={kind === 'job' ? `/jobs/${id}` : `/listings/${id}`}
      style={[styles.quote, { backgroundColor }]}
    >
      <Row>
        {photoUrl ? (
          <Photo url={photoUrl} size="thumb" label="" style={styles.picture} />
        ) : (
          <IconTile icon={kind === 'job' ? 'jobs' : 'market'} size={PICTURE} />
        )}
        <Column style={{ flexShrink: 1 }}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {detail}
          </Text>
        </Column>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  quote: { borderRadius: radius.sm, padding: space.sm },
  barred: { borderLeftWidth: 3, paddingVertical: space.xs },
  picture: { width: PICTURE, height: PICTURE, borderRadius: radius.sm },
});
