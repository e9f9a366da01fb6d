import { type ComponentProps, lazy, type ReactNode, Suspense } from 'react';
import { Text } from './text';
import { useColours } from './theme';

const MAY_HOLD_LINK = /\S\.\S|:\/\//;

// The link finder is too heavy for the first screen. Until it arrives, or if it can't, the words still show.
const LinkRuns = lazy<(props: { text: string; color: string }) => ReactNode>(() =>
  import('./link-runs').catch(() => ({ default: ({ text }: { text: string }) => text })),
);

type Props = { text: string } & Omit<ComponentProps<typeof Text>, 'children'>;

/** Someone's own words, with their web addresses tappable. Links share a `colour` that is given. */
export function LinkedText({ text, ...rest }: Props) {
  const color = useColours()[rest.colour ?? 'brand'];
  return (
    <Text {...rest}>
      {MAY_HOLD_LINK.test(text) ? (
        <Suspense fallback={text}>
          <LinkRuns text={text} color={color} />
        </Suspense>
      ) : (
        text
      )}
    </Text>
  );
}
